import { TIMING } from '@/constants/timing';
import { SOCKET_UNAUTHORIZED } from '@fernleaf/contract';

import { createLive } from '../live.service';

jest.useFakeTimers();
let sockets, accessToken, live;

beforeEach(async () => {
  sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  accessToken = jest.fn(async () => 'token');
  live = createLive('https://campus.example', { accessToken }, TIMING);
  live.start();
  await sockets[0].onopen();
  sockets[0].onmessage({ data: '{"type":"ready"}' });
});

afterEach(() => live.stop());

test('a socket that leaves a heartbeat unanswered counts as down', () => {
  jest.advanceTimersByTime(TIMING.heartbeatInterval);
  expect(live.isConnected()).toBe(true);
  jest.advanceTimersByTime(TIMING.writeTimeout);
  expect(live.isConnected()).toBe(false);
});

test('the waits between attempts grow, up to a limit', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const waits = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return (Date.now() - closedAt) / 1_000;
  });
  Math.random.mockRestore();
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a refused token is not tried again', async () => {
  sockets[0].onclose({ code: SOCKET_UNAUTHORIZED });
  jest.advanceTimersToNextTimer();
  await sockets[1].onopen();
  expect(accessToken).toHaveBeenLastCalledWith('token');
});
