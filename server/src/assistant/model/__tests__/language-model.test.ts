import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { createLanguageModel } from '../language-model';

const PROMPT = {
  passages: ['Ferns reproduce by spores.'],
  question: 'How do they reproduce?',
  history: [{ question: 'What are ferns?', answer: 'Plants.' }],
};

const replyOf = content => () => ({ choices: [{ message: { role: 'assistant', content } }] });

async function startModel(handler, { path = '', timeoutMs = 10_000 } = {}) {
  const requests = [];
  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', (request, reply) => {
    requests.push(request.body);
    return handler(reply);
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { requests, ...createLanguageModel({ url: origin + path, model: 'tutor', timeoutMs }) };
}

it.each(['', '/', '/v1', '/v1/', '/v1/chat/completions'])(
  'reaches a server whose address ends in "%s"',
  async path => {
    const model = await startModel(replyOf(' By spores.\n'), { path });
    expect(await model.write(PROMPT)).toBe('By spores.');
  }
);

it('sends the earlier turns, then the passages with the question', async () => {
  const model = await startModel(replyOf('By spores.'));
  await model.write(PROMPT);

  expect(model.requests).toMatchObject([
    {
      model: 'tutor',
      stream: false,
      messages: [
        { role: 'system' },
        { role: 'user', content: 'What are ferns?' },
        { role: 'assistant', content: 'Plants.' },
        { role: 'user', content: expect.stringMatching(/by spores\.[^]*How do they reproduce\?$/) },
      ],
    },
  ]);
});

it("leaves out a model's reasoning", async () => {
  const model = await startModel(replyOf('<think>Passage 1 says…</think>\nBy spores.'));
  expect(await model.write(PROMPT)).toBe('By spores.');
});

it.each([null, ' \n', '<think>Cut off while reasoning'])(
  'rejects the reply %j as empty',
  async content => {
    const model = await startModel(replyOf(content));
    await expect(model.write(PROMPT)).rejects.toThrow('empty reply');
  }
);

it('rejects a failure with its status', async () => {
  const model = await startModel(reply => reply.code(503).send({ error: 'Loading model' }));
  await expect(model.write(PROMPT)).rejects.toThrow('status 503');
});

it('rejects a reply in another protocol', async () => {
  const model = await startModel(() => ({ response: 'By spores.' }));
  await expect(model.write(PROMPT)).rejects.toThrow('choices');
});

it('gives up on a reply that stalls halfway', async () => {
  const model = await startModel(reply => void reply.hijack().raw.write('{"choices":'), {
    timeoutMs: 100,
  });
  await expect(model.write(PROMPT)).rejects.toThrow('timeout');
});
