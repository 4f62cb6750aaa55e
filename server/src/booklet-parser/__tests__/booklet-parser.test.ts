import { execFileSync } from 'node:child_process';

import { MAX_HTML_BOOKLET_BYTES } from '@fernleaf/contract';
import { expect, it, onTestFinished } from 'vitest';

import { createBookletParser, ParserLimitError } from '../booklet-parser';

import { fileOf, newPath } from './fixtures';

function startParser(limits = {}) {
  const parser = createBookletParser(limits);
  onTestFinished(() => parser.close());
  return parser;
}

/** A pipe to which nobody writes. */
function endlessFile() {
  const path = newPath();
  execFileSync('mkfifo', [path]);
  return path;
}

it('extracts the text of a file that it has prepared', async () => {
  const parser = startParser();
  const prepared = newPath();
  await parser.prepareHtml(fileOf('<h1>Ferns</h1><p>They are old.'), prepared);

  expect(await parser.extractText('html', prepared)).toMatchObject({
    status: 'ready',
    passages: [{ section: 'Ferns', text: 'Ferns\nThey are old.', anchor: 'fl-2' }],
  });
});

it('prepares an upload while extractions hang, and rejects those when it is closed', async () => {
  const parser = startParser();
  const hanging = Promise.allSettled(
    [1, 2, 3].map(() => parser.extractText('html', endlessFile()))
  );

  expect(await parser.prepareHtml(fileOf('<p>Text'), newPath())).toEqual({ outsideImages: [] });

  await parser.close();
  expect((await hanging).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
});

it('reports a file that takes too long as unreadable', async () => {
  const { status } = await startParser({ seconds: 0.1 }).extractText('html', endlessFile());
  expect(status).toBe('unreadable');
});

it('names the memory limit that an upload ran into', async () => {
  const preparing = startParser({ memoryMb: 64 }).prepareHtml(
    fileOf('<p>Text'.repeat(50_000)),
    newPath()
  );
  await expect(preparing).rejects.toThrow(
    new ParserLimitError('The file takes more than 64 MB of memory to read.')
  );
});

it('refuses an oversize upload', async () => {
  const source = fileOf('<p>'.padEnd(MAX_HTML_BOOKLET_BYTES + 1));
  await expect(startParser().prepareHtml(source, newPath())).rejects.toThrow(ParserLimitError);
});

it('does not blame the booklet for a file that is missing', async () => {
  await expect(startParser().extractText('pdf', newPath())).rejects.toThrow('ENOENT');
});
