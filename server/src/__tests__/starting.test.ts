import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { devEnvironment } from '../../../dev/server';
import { migrate } from '../database/migrate';
import { listen } from '../http/listen';
import { readSettings } from '../settings';

const COMPLETE = {
  ...devEnvironment('https://campus.example'),
  DATABASE_URL: 'postgres://localhost/fernleaf',
  PUBLIC_URL: 'https://app.campus.example',
  FILES_DIR: '/var/lib/fernleaf',
};

test.each(Object.keys(COMPLETE))('with nothing set, %s is named as missing', name => {
  expect(() => readSettings({})).toThrow(`${name} is missing`);
});

test.each([
  ['TOKEN_SECRET', 'short'],
  ['OIDC_ISSUER', 'http://sign-in.example'],
  ['CAMPUS_TIME_ZONE', 'Middle/Earth'],
  ['PORT', 'eighty'],
])('a malformed %s is named', (name, value) => {
  expect(() => readSettings({ ...COMPLETE, [name]: value })).toThrow(`${name} must`);
});

test('the server listens on this computer only unless told otherwise', () => {
  expect(readSettings(COMPLETE).HOST).toBe('127.0.0.1');
});

test('the web campus cannot share the back office key', () => {
  expect(() => readSettings({ ...COMPLETE, WEB_CAMPUS_KEY: COMPLETE.BACK_OFFICE_KEY })).toThrow(
    'must all differ'
  );
});

test('half of the S3 settings names the other half', () => {
  expect(() => readSettings({ ...COMPLETE, FILES_DIR: '', S3_BUCKET: 'files' })).toThrow(
    'S3_ENDPOINT is missing'
  );
});

test('an unreachable database is explained with what to set', async () => {
  await expect(migrate('postgres://127.0.0.1:1/none')).rejects.toThrow(
    /^Cannot reach .* DATABASE_URL/
  );
});

test('a taken port is explained in one sentence', async () => {
  const holder = Fastify();
  onTestFinished(() => holder.close());
  const { port } = new URL(await listen(holder, '127.0.0.1', 0));
  await expect(listen(Fastify(), '127.0.0.1', Number(port))).rejects.toThrow(
    `Port ${port} is already in use`
  );
});
