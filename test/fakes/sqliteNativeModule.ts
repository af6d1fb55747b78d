import Sqlite from 'better-sqlite3';
import { NativeModules } from 'react-native';

const connectionsByName = new Map();

function executeStatement(connection, { sql, params }) {
  try {
    const statement = connection.prepare(sql);
    if (statement.reader) return { type: 'success', result: { rows: statement.all(params) } };
    return { type: 'success', result: { rowsAffected: statement.run(params).changes } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

/** The native half of react-native-sqlite-storage over real SQLite. A database's name is its path. */
export const sqliteNativeModule = {
  open: jest.fn(({ name }, onSuccess, onError) => {
    try {
      const connection = new Sqlite(name);
      connection.prepare('SELECT count(*) FROM sqlite_master').get();
      connectionsByName.set(name, connection);
      setImmediate(onSuccess);
    } catch (error) {
      setImmediate(onError, error.message);
    }
  }),
  backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
    const connection = connectionsByName.get(dbargs.dbname);
    const results = executes.map(statement => executeStatement(connection, statement));
    setImmediate(onSuccess, results);
  },
};

NativeModules.SQLite = sqliteNativeModule;
