/** A WebAssembly SQLite database behind the calls that the phone makes to expo-sqlite. */
export function wasmDatabase(SQL) {
  const db = new SQL.Database();
  return {
    execAsync: async (statements) => void db.exec(statements),
    runAsync: async (statement, values) => db.run(statement, values),
    async getAllAsync(query, values) {
      const rows = [];
      db.each(query, values, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(work) {
      db.run('begin');
      try {
        await work();
        db.run('commit');
      } catch (error) {
        db.run('rollback');
        throw error;
      }
    },
    // The data stays, as a file would, for the next start of the app.
    closeAsync: async () => undefined,
    free: () => db.close(),
  };
}
