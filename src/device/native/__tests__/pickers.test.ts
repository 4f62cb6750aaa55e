import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from '../pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test('an iPhone photo is asked for, and named, as a JPEG', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', fileName: 'IMG_1.HEIC' }],
  });
  expect((await pickers.pickPhoto()).name).toBe('IMG_1.jpg');
  expect(launchImageLibraryAsync.mock.lastCall[0].preferredAssetRepresentationMode).toBe(
    'compatible'
  );
});

test('a closed picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickDocument()).toBeNull();
});
