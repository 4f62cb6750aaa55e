import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { databases } from '../databases';

const mockDatabase = { getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => mockDatabase,
}));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

afterEach(() => jest.clearAllMocks());

test('a query uses the asynchronous call, with its values bound', async () => {
  await (await databases.open('search.db')).all('select ?', ['word']);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('select ?', ['word']);
});

test('the search index is kept out of the iCloud backup', async () => {
  await databases.open('search.db');
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls.flat()).toEqual(
    Platform.OS === 'ios' ? ['/Documents/SQLite'] : []
  );
});
