import 'expo-router/entry';
import { keepForOffline } from './config/keepForOffline';

keepForOffline();
