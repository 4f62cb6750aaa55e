import type { Files } from '@/device/files';

const opening = caches.open('files');
const urls = new Map<string, string>();

async function read(path: string): Promise<Blob | undefined> {
  const blob = await (await (await opening).match(`/${path}`))?.blob();
  if (blob && !urls.has(path)) urls.set(path, URL.createObjectURL(blob));
  return blob;
}

async function save(path: string, url: string, signal?: AbortSignal): Promise<void> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Status ${response.status}`);
  await (await opening).put(`/${path}`, new Response(await response.blob()));
  await read(path);
}

async function pathsAt(path: string): Promise<string[]> {
  const all = (await (await opening).keys()).map(({ url }) => new URL(url).pathname.slice(1));
  return all.filter(other => other === path || other.startsWith(`${path}/`));
}

/** Keeps files in the browser's cache storage. */
export const files: Files = {
  uriOf: path => urls.get(path) ?? '',
  freeBytes: async () => null,
  sizeOf: async path => (await read(path))?.size ?? null,
  moveIn: (uri, path) => save(path, uri),
  download: ({ url, path, signal }) => save(path, url, signal),
  openElsewhere: async path => void window.open(urls.get(path)),

  async list(folder) {
    const paths = await pathsAt(folder);
    await Promise.all(paths.map(read));
    return paths.map(path => path.slice(folder.length + 1));
  },

  async sha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await new Response(await read(path)).arrayBuffer()
    );
    return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
  },

  async inspect(uri, length) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return { sizeBytes: bytes.length, start: bytes.slice(0, length) };
  },

  async remove(path) {
    for (const found of await pathsAt(path)) await (await opening).delete(`/${found}`);
    urls.delete(path);
  },

  async upload({ url, path, fileName, headers, signal }) {
    const body = new FormData();
    body.append('file', (await read(path)) ?? new Blob(), fileName);
    const response = await fetch(url, { method: 'POST', body, headers, signal });
    return { status: response.status, body: await response.text() };
  },
};
