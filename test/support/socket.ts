import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

export async function openSocket(serverUrl, options?) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`, options);
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return Object.assign(socket, { closeCode });
}

/** A signed-in socket, whose `events` are all that came after `ready`. */
export async function listenAs(student, serverUrl) {
  const socket = await openSocket(serverUrl);
  socket.send(JSON.stringify({ type: 'auth', token: student.accessToken }));
  await once(socket, 'message');
  const events = [];
  socket.on('message', data => events.push(JSON.parse(data)));
  return Object.assign(socket, { events });
}
