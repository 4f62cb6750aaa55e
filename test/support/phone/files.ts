import { hash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { MB } from '@fernleaf/contract';

/** Real files in a folder. `route` sends a signed URL through the phone's own connection. */
export function createFiles(folder, route) {
  let documents = join(folder, 'documents');
  fs.mkdirSync(documents);
  const at = path => join(documents, path);

  function prepare(path) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    return at(path);
  }

  const files = {
    diskBytes: 1_000 * MB,
    opened: [],
    all: () =>
      fs.readdirSync(documents, { recursive: true }).filter(path => fs.statSync(at(path)).isFile()),
    /** As iOS does when it updates the app. */
    moveDocumentsFolder: () => fs.renameSync(documents, (documents = `${documents}-moved`)),

    uriOf: at,
    freeBytes: async () =>
      files.all().reduce((free, path) => free - fs.statSync(at(path)).size, files.diskBytes),
    sizeOf: async path => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
    list: async path => (fs.existsSync(at(path)) ? fs.readdirSync(at(path)) : []),
    sha256: async path => hash('sha256', fs.readFileSync(at(path))),
    moveIn: async (uri, path) => fs.renameSync(uri, prepare(path)),
    remove: async path => fs.rmSync(at(path), { recursive: true, force: true }),
    openElsewhere: async path => void files.opened.push(fs.readFileSync(at(path))),

    async inspect(uri, length) {
      const content = fs.readFileSync(uri);
      return { sizeBytes: content.length, start: content.subarray(0, length) };
    },

    async download({ url, path, signal, onProgress }) {
      const response = await fetch(route(url), { signal });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      const target = fs.openSync(prepare(path), 'w');
      let written = 0;
      try {
        for await (const chunk of response.body)
          onProgress((written += fs.writeSync(target, chunk)));
      } finally {
        fs.closeSync(target);
      }
    },

    async upload({ url, path, headers, signal }) {
      const head =
        '--part\r\nContent-Disposition: form-data; name="file"; filename="on-disk"\r\n\r\n';
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'multipart/form-data; boundary=part' },
        body: Buffer.concat([
          Buffer.from(head),
          fs.readFileSync(at(path)),
          Buffer.from('\r\n--part--\r\n'),
        ]),
        signal,
      });
      return { status: response.status, body: await response.text() };
    },
  };
  return files;
}
