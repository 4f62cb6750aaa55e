import { Directory, DownloadTask, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Files } from '../files';

const ROOT = 'students';

const fileAt = (path: string): File => new File(Paths.document, ROOT, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, ROOT, path);

/** On iOS, react-native-blob-util takes neither a scheme nor escapes. */
function plainPathOf({ uri }: File | Directory): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

async function prepareTarget(path: string): Promise<File> {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // Booklets can be downloaded again, so they must not fill the student's iCloud backup.
  if (Platform.OS === 'ios')
    await BlobUtil.ios.excludeFromBackupKey(plainPathOf(file.parentDirectory));
  return file;
}

export const files: Files = {
  uriOf: path => fileAt(path).uri,
  freeBytes: async () => Paths.availableDiskSpace ?? null,
  sha256: path => BlobUtil.fs.hash(plainPathOf(fileAt(path)), 'sha256'),

  async openElsewhere(path, mimeType) {
    // Android's share sheet lists apps to send a file to, not apps that show it.
    if (Platform.OS === 'android')
      await BlobUtil.android.actionViewIntent(plainPathOf(fileAt(path)), mimeType);
    else await shareAsync(fileAt(path).uri, { mimeType });
  },

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async inspect(uri, length) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { sizeBytes: file.size, start: handle.readBytes(length) };
    } finally {
      handle.close();
    }
  },

  async moveIn(uri, path) {
    await new File(uri).move(await prepareTarget(path));
  },

  async remove(path) {
    for (const target of [fileAt(path), folderAt(path)]) if (target.exists) target.delete();
  },

  async download({ url, path, signal, onProgress }) {
    const file = await prepareTarget(path);
    const options = {
      signal,
      onProgress: ({ bytesWritten }: { bytesWritten: number }) => onProgress(bytesWritten),
    };
    // Android resumes from a byte offset. iOS only resumes a paused task, whose URL has expired.
    if (Platform.OS === 'android' && file.exists && file.size > 0) {
      const paused = { url, fileUri: file.uri, isDirectory: false, resumeData: String(file.size) };
      await DownloadTask.fromSavable(paused, options).resumeAsync();
    } else {
      await File.createDownloadTask(url, file, options).downloadAsync();
    }
  },

  upload: ({ url, path, contentType, headers, signal, onProgress }) =>
    fileAt(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: contentType,
      // A background session waits silently for a connection, which would look like a timeout.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
