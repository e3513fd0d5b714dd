import { openDatabaseAsync } from 'expo-sqlite';
import { DeviceDatabase } from './DeviceDatabase';
import { lockDatabase } from './lockDatabase';

let database: DeviceDatabase | undefined;

/** The one connection, which stays open. `onWaiting` is called while another tab has it. */
export async function openDatabase(onWaiting: () => void): Promise<DeviceDatabase> {
  await lockDatabase(onWaiting);
  database ??= await DeviceDatabase.open(await openDatabaseAsync('chagok.db'));
  return database;
}
