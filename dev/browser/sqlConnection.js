/** The calls that the app makes on an expo-sqlite connection, over a sql.js database. */
export const sqlConnection = (database) => ({
  execAsync: async (sql) => void database.exec(sql),
  runAsync: async (sql, values) => void database.run(sql, values),
  closeAsync: async () => database.close(),

  async getAllAsync(sql, values) {
    const [{ columns, values: rows } = { values: [] }] = database.exec(sql, values);
    return rows.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
  },
});
