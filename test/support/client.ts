/** Calls the server, and resolves with any reply, whatever its status. */
export function createClient(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const isRaw = body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(`${url}${path}`, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  return {
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?) => call('POST', path, body),
    put: (path, body) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    items: async path => (await call('GET', path)).body.items,
    upload(path, fileName, content) {
      const form = new FormData();
      form.append('file', new Blob([content]), fileName);
      return call('POST', path, form);
    },
  };
}
