import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEV_KEYS } from '../../dev/keys';
import { callerOf } from '../../server/src/http/access';
import { createClient } from '../support/client';
import { sharedCampus } from '../support/shared-campus';

import { createExamples, pathOf } from './examples';

const campus = sharedCampus();

const cursorOf = value => Buffer.from(JSON.stringify(value)).toString('base64url');

const oddText = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.constantFrom('\0', 'a\0b', "'; drop table students; --", '%', 'x'.repeat(3_000)),
  fc.constantFrom(
    '2027-02-30',
    '0000-01-01',
    '2027-02-30T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59'
  ),
  fc.constantFrom(
    cursorOf(9e15),
    cursorOf(-1),
    cursorOf(['soon', 'a']),
    cursorOf(['2027-01-01T00:00:00Z', '\0'])
  )
);
const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(1e308, 5e-324, 2 ** 31, -1, 0.5, '\ud800', null, [], {}),
  fc.jsonValue({ maxDepth: 2 })
);

/** The example, with one value at any depth replaced by an odd one. */
function spoilt(example) {
  const keys = example && typeof example === 'object' ? Object.keys(example) : [];
  return fc.oneof(
    oddValue,
    ...keys.map(key => spoilt(example[key]).map(value => ({ ...example, [key]: value })))
  );
}

function requestsFor({ url }, { params, body }) {
  const path = pathOf(url, params);
  const withOddParam = [...url.matchAll(/:(\w+)/g)].map(([, name]) =>
    oddText.map(text => ({ path: pathOf(url, { ...params, [name]: text }), body }))
  );
  const withOddQuery = fc
    .tuple(fc.constantFrom('cursor', 'cursor', 'folder', 'awaitingReply', 'expires'), oddText)
    .map(([name, text]) => ({ path: `${path}?${name}=${encodeURIComponent(text)}`, body }));
  const withOddBody = { weight: 5, arbitrary: spoilt(body).map(odd => ({ path, body: odd })) };
  return fc.oneof(...withOddParam, body ? withOddBody : withOddQuery);
}

test('no malformed input to any route causes a server error', async () => {
  const { student, exampleFor } = await createExamples(campus);
  const tokens = {
    student: student.accessToken,
    backOffice: DEV_KEYS.BACK_OFFICE_KEY,
    webCampus: DEV_KEYS.WEB_CAMPUS_KEY,
  };
  const deletionsLast = campus.routes
    .filter(({ method }) => method !== 'HEAD')
    .sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));

  for (const route of deletionsLast) {
    const client = createClient(campus.url, tokens[callerOf(route.url)]);
    const example = exampleFor(route);
    const neverFails = fc.asyncProperty(requestsFor(route, example), async ({ path, body }) => {
      const { status } = await client.call(route.method, path, body);
      expect(status, campus.logs.at(-1)).toBeLessThan(500);
    });
    await fc.assert(neverFails, { seed: 20270108, numRuns: example.body ? 70 : 25 });
  }
}, 90_000);

test('JSON saved with a byte order mark is read like any other', async () => {
  const reply = await campus.backOffice.put(
    '/tutors/bom',
    Buffer.from('\uFEFF{"displayName":"Müller"}')
  );
  expect(reply.status).toBe(204);
});

test('JSON saved as Latin-1 is refused with the cause, not garbled', async () => {
  const reply = await campus.backOffice.put(
    '/tutors/latin',
    Buffer.from('{"displayName":"Müller"}', 'latin1')
  );
  expect(reply.body.message).toContain('UTF-8');
});

test('a broken escape in a path is a 400 in the usual shape', async () => {
  expect(await campus.backOffice.get('/booklets/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { code: 'invalid' },
  });
});
