import { createChore } from '../chore';

jest.useFakeTimers();

function startFailingChore() {
  const start = Date.now();
  const runs = [];
  const chore = createChore(
    () => Promise.reject(runs.push((Date.now() - start) / 1_000)),
    5_000,
    new AbortController().signal
  );
  chore.nudge();
  return { chore, runs };
}

test('a failing chore comes back less and less often, down to once a minute', async () => {
  const { runs } = startFailingChore();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(runs).toEqual([0, 5, 15, 35, 75, 135, 195]);
});

test.each([
  ['nudge', [0]],
  ['hurry', [0, 1]],
])('a %s during the pause leads to runs at %j seconds', async (call, expected) => {
  const { chore, runs } = startFailingChore();
  await jest.advanceTimersByTimeAsync(1_000);
  chore[call]();
  expect(runs).toEqual(expected);
});
