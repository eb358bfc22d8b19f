import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The presets have no working `fetch`, since a phone's is native. */
export function nodeFetch(url, { method, headers, body }) {
  return new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, async (response) => {
      const bytes = await buffer(response);
      resolve({
        status: response.statusCode,
        ok: response.statusCode < 300,
        headers: new Map(Object.entries(response.headers)),
        text: async () => bytes.toString(),
        json: async () => JSON.parse(bytes.toString()),
        arrayBuffer: async () => Uint8Array.from(bytes).buffer,
      });
    })
      .on('error', reject)
      .end(body);
  });
}
