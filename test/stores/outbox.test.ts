import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { folders, messagesOf } from '@/services/mail.service';

import { startHeadlessApp } from '../support/headless-app';
import { sharedCampus } from '../support/shared-campus';

const campus = sharedCampus();
const POST = /POST \/threads/;

const newThread = () => ({
  id: randomUUID(),
  counterpart: 'tech_support',
  courseId: null,
  subject: 'Help',
});
const send = (app, thread, body) =>
  app
    .scope()
    .outbox.send({ id: randomUUID(), thread, isThreadOnServer: false, body, attachment: null });
const queueOf = app => app.scope().outbox.records.all();

async function startApp(timing?) {
  const app = await startHeadlessApp(campus, { retryDelay: 10 });
  Object.assign(app.phone.timing, timing);
  onTestFinished(app.stop);
  return app;
}

async function delivered(...threads) {
  const rows = await campus.db
    .selectFrom('messages')
    .select('body')
    .where(
      'threadId',
      'in',
      threads.map(({ id }) => id)
    )
    .orderBy('sentAt')
    .orderBy('position')
    .execute();
  return rows.map(({ body }) => body);
}

test('a message whose reply is lost is delivered once', async () => {
  const [app, thread] = [await startApp(), newThread()];
  app.phone.connection.fail(POST, 'lost-reply', 1);
  await send(app, thread, 'Once');
  await expect.poll(() => queueOf(app)).toEqual([]);
  expect(await delivered(thread)).toEqual(['Once']);
});

test('three messages arrive in order though the first stalls', async () => {
  const app = await startApp({ writeTimeout: 1_000 });
  const threads = [newThread(), newThread(), newThread()];
  app.phone.connection.fail(POST, 'silence', 1);
  for (const [index, thread] of threads.entries()) await send(app, thread, `Number ${index}`);
  await expect.poll(() => delivered(...threads)).toEqual(['Number 0', 'Number 1', 'Number 2']);
});

test('three timeouts fail a message', async () => {
  const app = await startApp({ writeTimeout: 100 });
  app.phone.connection.fail(POST, 'silence');
  await send(app, newThread(), 'Hello');
  await expect
    .poll(() => queueOf(app))
    .toMatchObject([{ sendState: 'failed', problem: 'timeout', attempts: 3 }]);
});

test.each(['unreachable', 'rate-limit'])('%s is no attempt', async fault => {
  const [app, thread] = [await startApp(), newThread()];
  const { connection } = app.phone;
  connection.fail(/./, fault);
  await send(app, thread, 'Patience');
  await expect
    .poll(() => connection.requests.filter(line => POST.test(line)).length)
    .toBeGreaterThan(3);
  connection.heal();
  await expect.poll(() => delivered(thread)).toEqual(['Patience']);
});

test('a message that failed only for want of replies stops holding back its thread', async () => {
  const [app, thread] = [await startApp(), newThread()];
  app.phone.connection.fail(POST, 'lost-reply', 3);
  await send(app, thread, 'Arrives');
  await send(app, thread, 'Follows');
  const afterReading = () =>
    app
      .scope()
      .cache.reload(messagesOf(thread.id))
      .then(() => delivered(thread));
  await expect.poll(afterReading).toEqual(['Arrives', 'Follows']);
});

test('a failed message holds back its own thread only', async () => {
  const [app, stuck, other] = [await startApp(), newThread(), newThread()];
  app.phone.connection.fail(POST, 'refusal', 3);
  await send(app, stuck, 'Fails');
  await send(app, stuck, 'Waits');
  await send(app, other, 'Goes');
  await expect.poll(() => delivered(stuck, other)).toEqual(['Goes']);
});

test("the outbox is whole beside 2,000 long messages, within Android's limits", async () => {
  const app = await startApp();
  const long = 'ä'.repeat(5_000);
  for (let number = 0; number < 80; number++) {
    const { id: threadId } = await campus.staff.writeTo(app.student, { bodies: [long] });
    const message = { threadId, staffCount: 1, fromStudent: true, body: long, sentAt: new Date() };
    const others = Array.from({ length: 24 }, (_, index) => ({
      ...message,
      id: `m${index}`,
      position: index + 2,
    }));
    await campus.db.insertInto('messages').values(others).execute();
    await app.scope().cache.reload(messagesOf(threadId));
  }

  app.phone.setNetwork('none');
  const thread = newThread();
  for (let number = 0; number < 400; number++) await send(app, thread, long);
  await app.restart();

  expect(queueOf(app)).toHaveLength(400);
  expect(app.scope().cache.get(folders.inbox).items).toHaveLength(20);
});

test('no mix of sending, outages, lost replies, timeouts and restarts loses, doubles or reorders mail', async () => {
  const failOnce =
    fault =>
    ({ app }) =>
      app.phone.connection.fail(POST, fault, 1);
  const sendTo =
    index =>
    ({ app, threads, written }) => {
      written[index].push(`Message ${written[index].length}`);
      return send(app, threads[index], written[index].at(-1));
    };
  const STEPS = {
    'send to A': sendTo(0),
    'send to A again': sendTo(0),
    'send to B': sendTo(1),
    'go offline': ({ app }) => app.phone.setNetwork('none'),
    'go online': ({ app }) => app.phone.setNetwork('mobile'),
    restart: ({ app }) => app.restart(),
    wait: () => new Promise(resolve => setTimeout(resolve, 30)),
    'lose a reply': failOnce('lost-reply'),
    'time out before the server': failOnce('silence'),
    'time out after the server': failOnce('late-reply'),
    refuse: failOnce('refusal'),
  };

  async function play(names) {
    const app = await startApp({ writeTimeout: 150, pollInterval: 30 });
    const world = { app, threads: [newThread(), newThread()], written: [[], []] };
    for (const name of names) await STEPS[name](world);

    await expect
      .poll(async () => {
        if (!app.scope().connection.store.getState().online) app.phone.setNetwork('mobile');
        for (const { id, sendState } of queueOf(app))
          if (sendState === 'failed') await app.scope().outbox.resend(id);
        return queueOf(app);
      })
      .toEqual([]);
    app.stop();
    expect(await Promise.all(world.threads.map(thread => delivered(thread)))).toEqual(
      world.written
    );
  }

  const scripts = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    minLength: 20,
    maxLength: 40,
  });
  await fc.assert(fc.asyncProperty(scripts, play), {
    seed: 20270108,
    numRuns: 15,
    endOnFailure: true,
  });
}, 90_000);
