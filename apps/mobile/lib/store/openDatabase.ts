import { openDatabaseAsync } from 'expo-sqlite';
import { DeviceDatabase } from './DeviceDatabase';
import { LOCKING_MODE, lockDatabase } from './lockDatabase';
import { reusingStatements } from './reusingStatements';

let database: DeviceDatabase | undefined;

async function connect(): Promise<DeviceDatabase> {
  const sql = await openDatabaseAsync('chagok.db');
  // Emptying the journal is as safe as deleting it, and saves making a file for every edit.
  await sql.execAsync(`PRAGMA journal_mode = TRUNCATE; PRAGMA locking_mode = ${LOCKING_MODE}`);
  return DeviceDatabase.open(reusingStatements(sql));
}

/** The one connection, which stays open. `onWaiting` is called while another tab has it. */
export async function openDatabase(onWaiting: () => void): Promise<DeviceDatabase> {
  await lockDatabase(onWaiting);
  database ??= await connect();
  return database;
}
