import { DownloadTask, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { files } from '../files';

jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: jest.fn() },
  fs: { hash: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const transfer = path => ({
  url: 'https://campus.example/file',
  path,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
});

function write(path, content) {
  const file = new File(files.uriOf(path));
  file.create({ intermediates: true });
  file.write(content);
}

afterEach(() => jest.clearAllMocks());

test('the hash is taken natively, of a plain and decoded path', async () => {
  await files.sha256('a/Prüfung 1.pdf');
  expect(BlobUtil.fs.hash).toHaveBeenCalledWith(
    expect.stringMatching(/^\/.*\/a\/Prüfung 1\.pdf$/),
    'sha256'
  );
});

test('a folder is removed with all that is in it', async () => {
  write('b/booklets/one.pdf', 'text');
  await files.remove('b');
  expect(await files.sizeOf('b/booklets/one.pdf')).toBeNull();
});

test('removing what is not there succeeds', async () => {
  await expect(files.remove('nothing/here.pdf')).resolves.toBeUndefined();
});

test('a missing folder lists as empty', async () => {
  expect(await files.list('nowhere')).toEqual([]);
});

test('a picked file is moved into a folder that did not exist', async () => {
  const picked = new File(Paths.cache, 'scan.pdf');
  picked.write('%PDF');
  await files.moveIn(picked.uri, 'c/mail/one.pdf');
  expect(await files.list('c/mail')).toEqual(['one.pdf']);
});

test('a part is resumed from its last byte on Android, and begun afresh on iOS', async () => {
  const resume = jest.spyOn(DownloadTask, 'fromSavable');
  write('d/one.pdf', '12345');
  await files.download(transfer('d/one.pdf'));
  expect(resume.mock.calls.map(([state]) => state.resumeData)).toEqual(
    Platform.OS === 'android' ? ['5'] : []
  );
});

test('downloads are kept out of the iCloud backup', async () => {
  await files.download(transfer('e/one.pdf'));
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('an attachment goes to a viewer on Android, and to the share sheet on iOS', async () => {
  await files.openElsewhere('g/one.pdf', 'application/pdf');
  expect(
    Platform.OS === 'android' ? BlobUtil.android.actionViewIntent : shareAsync
  ).toHaveBeenCalledTimes(1);
});

test('an upload is a multipart form with the field `file`', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  write('f/one.pdf', '%PDF');
  await files.upload({ ...transfer('f/one.pdf'), contentType: 'application/pdf', headers: {} });
  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
  });
});
