import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Databases } from '../databases';

export const databases: Databases = {
  async open(name) {
    const db = await openDatabaseAsync(name, {
      // A student who signs in again must not get the connection that is just being closed.
      useNewConnection: true,
      // FTS5 finalizes its own statements on close, and crashes if that has been done for it.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    // The index can be built again, so it stays out of the iCloud backup.
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(defaultDatabaseDirectory);
    return {
      exec: sql => db.execAsync(sql),
      run: async (sql, values) => void (await db.runAsync(sql, values)),
      all: (sql, values) => db.getAllAsync(sql, values),
      close: () => db.closeAsync(),
    };
  },
  remove: name => deleteDatabaseAsync(name),
};
