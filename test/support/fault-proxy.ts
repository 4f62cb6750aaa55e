import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** What each fault does to a request. `ask` passes it on and resolves with the real reply. */
const FAULTS = {
  none: async (ask, response) => {
    const { status, headers, body } = await ask();
    response.writeHead(status, headers).end(body);
  },
  delay: (ask, response) => FAULTS.none(() => ask().then(reply => sleep(300, reply)), response),
  unreachable: (_ask, response) => response.destroy(),
  silence: () => {},
  refusal: (_ask, response) => response.writeHead(503).end(),
  'rate-limit': (_ask, response) => response.writeHead(429).end(),
  'lost-reply': (ask, response) => ask().then(() => response.destroy()),
  'late-reply': ask => ask(),
  'cut-at-60%': async (ask, response) => {
    const { status, headers, body } = await ask();
    response
      .writeHead(status, headers)
      .write(body.subarray(0, body.length * 0.6), () => response.destroy());
  },
  'stall-at-60%': async (ask, response) => {
    const { status, headers, body } = await ask();
    response.writeHead(status, headers).write(body.subarray(0, body.length * 0.6));
  },
  corruption: async (ask, response) => {
    const { status, headers, body } = await ask();
    response.writeHead(status, headers).end(body.reverse());
  },
};

/** Stands between a client and a server, and fails on demand. */
export async function startFaultProxy(target?) {
  let rules = [];
  const tunnels = new Set();

  function faultFor(request) {
    const line = `${request.method} ${request.url}`;
    proxy.requests.push(line);
    const rule = rules.find(({ pattern, times }) => times > 0 && pattern.test(line));
    if (rule) rule.times -= 1;
    return rule?.fault ?? 'none';
  }

  const server = createServer(async (request, response) => {
    async function ask() {
      const { method, url, headers } = request;
      const [reply] = await once(
        request.pipe(forward(`${proxy.target}${url}`, { method, headers, agent: false })),
        'response'
      );
      const body = await buffer(reply);
      proxy.replies.push({
        line: `${method} ${url}`,
        status: reply.statusCode,
        bytes: body.length,
      });
      return { status: reply.statusCode, headers: reply.headers, body };
    }
    try {
      await FAULTS[faultFor(request)](ask, response);
    } catch {
      response.destroy();
    }
  });

  server.on('upgrade', (request, socket) => {
    tunnels.add(socket.on('error', () => {}));
    const fault = faultFor(request);
    if (fault === 'silence') return;
    if (fault !== 'none') return socket.destroy();
    const upstream = connect(new URL(proxy.target).port, '127.0.0.1').on('error', () =>
      socket.destroy()
    );
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    socket
      .on('close', () => upstream.destroy())
      .pipe(upstream)
      .pipe(socket);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    target,
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    replies: [],
    /** `pattern` is matched against lines such as `POST /threads`. */
    fail(pattern, fault: keyof typeof FAULTS, times = Infinity) {
      rules.unshift({ pattern, fault, times });
    },
    heal() {
      rules = [];
    },
    cutConnections() {
      server.closeAllConnections();
      tunnels.forEach(socket => socket.destroy());
    },
    stop() {
      server.close();
      proxy.cutConnections();
    },
  };
  return proxy;
}
