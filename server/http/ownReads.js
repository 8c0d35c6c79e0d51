// The server's reads of its own public routes, for a page that it draws. They pass through the same
// reply schemas and the same cache as a client's.
import { randomUUID } from 'node:crypto';

const HEADER = 'x-own-read';
const PROOF = randomUUID();

export const isOwnRead = request => request.headers[HEADER] === PROOF;

/**
 * Gives `read(path, query)`, and its `replies` so far by their address. It reads as a guest at the
 * visitor's own address, so a reply that must be made afresh counts as their miss. It throws a
 * refusal as an error with its `status`.
 */
export function readerFor({ server, ip }) {
  const replies = {};
  async function read(path, query = {}) {
    const search = String(new URLSearchParams(Object.entries(query).filter(([, value]) => value)));
    const url = search ? `${path}?${search}` : path;
    const reply = await server.inject({ url, remoteAddress: ip, headers: { [HEADER]: PROOF } });
    if (reply.statusCode !== 200) throw Object.assign(new Error(url), { status: reply.statusCode });
    return (replies[url] = reply.json());
  }
  return { read, replies };
}
