/**
 * Plain HTTP, as an outside program would send it. `request` returns whatever comes back. The
 * verbs return the body of a success, and throw on anything else.
 */
export function client(address, token?) {
  async function request(method, path, body?, headers = {}) {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(address + path, {
      method,
      headers: {
        // A kept connection would outlive a restart of the server, and fail the next request.
        connection: 'close',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const succeeding = (method) => async (path, body?, headers?) => {
    const answer = await request(method, path, body, headers);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
  };
  const get = succeeding('GET');

  return {
    token,
    request,
    get,
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    status: async (method, path, body?, headers?) =>
      (await request(method, path, body, headers)).status,
    /** Every item of a collection, through all its pages. */
    async list(path) {
      const items = [];
      const first = `${path}${path.includes('?') ? '&' : '?'}limit=1000`;
      for (let page = await get(first); ; page = await get(`${first}&after=${page.next}`)) {
        items.push(...page.items);
        if (page.next === null) return items;
      }
    },
  };
}
