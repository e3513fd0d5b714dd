// Loaded into the backend's process, so that it and the app agree on what day it is.
import { shiftDate } from './shiftDate';

shiftDate(Number(process.env.TEST_CLOCK_OFFSET_MS));
