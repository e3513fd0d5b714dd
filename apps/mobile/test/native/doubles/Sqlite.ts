import Database from 'better-sqlite3';

type Params = Record<string, unknown>;

/** expo-sqlite's native side over a real SQLite, so that the app's own SQL runs. */
export class Sqlite {
  /** While true, every write fails as on a full disk. */
  isFull = false;
  private connections: Database.Database[] = [];

  constructor(readonly directory: string) {}

  /** Rolls back open transactions, as the end of the process does. */
  closeAll() {
    for (const connection of this.connections.splice(0)) connection.close();
  }

  nativeModule() {
    const open = (file: string) => {
      const connection = new Database(file, { timeout: 0 });
      // better-sqlite3 turns this on, and the phones' SQLite does not.
      connection.pragma('foreign_keys = OFF');
      this.connections.push(connection);
      return connection;
    };
    const refuseIfFull = () => {
      if (this.isFull) throw new Error('Error code 13: database or disk is full');
    };

    class NativeStatement {
      prepared!: Database.Statement;
      private rows: unknown[] = [];

      async runAsync(_: unknown, values: Params, blobs: Params, isArray: boolean) {
        const bound = bindings({ ...values, ...blobs }, isArray);
        if (!this.prepared.readonly) refuseIfFull();
        if (!this.prepared.reader) {
          const { changes, lastInsertRowid } = this.prepared.run(bound);
          return { changes, lastInsertRowId: Number(lastInsertRowid), firstRowValues: [] };
        }
        this.rows = [...this.prepared.raw().all(bound)];
        return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
      }
      stepAsync = async () => this.rows.shift() ?? null;
      getAllAsync = async () => this.rows.splice(0);
      getColumnNamesAsync = async () =>
        this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
      resetAsync = async () => {};
      finalizeAsync = async () => {};
    }

    class NativeDatabase {
      private connection!: Database.Database;

      constructor(private readonly file: string) {}

      initAsync = async () => void (this.connection = open(this.file));
      isInTransactionAsync = async () => this.connection.inTransaction;
      closeAsync = async () => void this.connection.close();
      execAsync = async (sql: string) => void this.connection.exec(sql);
      prepareAsync = async (statement: NativeStatement, sql: string) => {
        statement.prepared = this.connection.prepare(sql);
        return statement;
      };
    }

    return {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: this.directory,
      ensureDatabasePathExistsAsync: async () => {},
    };
  }
}

function bindings(params: Params, isArray: boolean) {
  if (isArray) return Object.values(params);
  // expo-sqlite's names keep their `$`, `:` or `@`.
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));
}
