import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));

test('tokens are stored so that a locked phone can still read them', async () => {
  await secureStorage.write('key', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'after first unlock',
  });
});
