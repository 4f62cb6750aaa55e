import { Stalled, withDeadline } from '../async';

jest.useFakeTimers();

const forever = () => new Promise(() => {});

test('work that makes no progress is given up', async () => {
  const outcome = withDeadline(10_000, undefined, forever);
  jest.advanceTimersByTime(10_000);
  await expect(outcome).rejects.toBeInstanceOf(Stalled);
});

test('work that keeps making progress may take longer than the deadline', async () => {
  const outcome = withDeadline(10_000, undefined, async (_signal, extend) => {
    for (let step = 0; step < 5; step++) {
      jest.advanceTimersByTime(8_000);
      extend();
    }
    return 'done';
  });
  await expect(outcome).resolves.toBe('done');
});

test('cancelling does not wait for work that never settles', async () => {
  const outer = new AbortController();
  const outcome = withDeadline(10_000, outer.signal, forever);
  outer.abort();
  await expect(outcome).rejects.toThrow('Cancelled');
});
