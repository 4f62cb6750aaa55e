import { randomUUID } from 'node:crypto';

import { S3 } from '@aws-sdk/client-s3';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createProductionSite } from '../../dev/production-site';
import { testFileStore } from '../../server/src/files/__tests__/file-store-rules';
import { createS3Store } from '../../server/src/files/s3-store';
import { PNG } from '../support/files';
import { createStaff } from '../support/staff';

const settings = {
  S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
  S3_BUCKET: `fernleaf-${randomUUID()}`,
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'fernleaf-test',
  S3_SECRET_ACCESS_KEY: 'fernleaf-test',
};

beforeAll(async () => {
  if (!settings.S3_ENDPOINT)
    throw new Error('Set TEST_S3_ENDPOINT to a local S3 server; see docs/testing.md.');
  const credentials = {
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  };
  const s3 = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials,
    forcePathStyle: true,
  });
  await s3.createBucket({ Bucket: settings.S3_BUCKET });
});

testFileStore(() => createS3Store(settings));

async function staffOnServers(...environments) {
  const site = await createProductionSite();
  onTestFinished(site.stop);
  const servers = await Promise.all(
    environments.map(own =>
      site.startServer({ ...settings, FILES_DIR: '', LOG_LEVEL: 'silent', ...own })
    )
  );
  return servers.map(({ url }) => createStaff(url));
}

test('a file uploaded to one server is served by another that shares no disk', async () => {
  const [one, other] = await staffOnServers({}, {});
  const student = await one.addStudent();
  const thread = await one.writeTo(student, { bodies: [] });
  await one.reply(thread, 'The plan.', { attachment: await one.upload('plan.png', PNG) });

  const [{ messages }] = await other.mailFrom(student);
  expect(Buffer.from(await (await fetch(messages[0].attachment.url)).arrayBuffer())).toEqual(PNG);
});

test('an upload to a store that is down is not acknowledged', async () => {
  const [staff] = await staffOnServers({ S3_ENDPOINT: 'http://127.0.0.1:1' });
  await expect(staff.upload('plan.png', PNG)).rejects.toThrow('503 The file store');
});
