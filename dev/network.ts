import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { portTaken } from '../server/src/http/listen';
import { StartupError } from '../server/src/startup-error';

/** Port 0 stands for any. */
export async function requireFreePort(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw portTaken(port);
  });
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new StartupError('--lan needs this computer to be on a network.');
  return found.address;
}
