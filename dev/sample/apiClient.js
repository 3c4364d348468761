import { randomUUID } from 'node:crypto';
import { photoForm } from './photoForm.js';

/**
 * The API as one person, for scripts and tests. `call` gives `{ status, body, headers }` whatever
 * the answer; `get`, `post`, `patch` and `delete` give the body, and throw unless it is a success.
 */
export function apiClient(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson ? JSON.parse(bytes) : bytes,
    };
  }

  const succeeding =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await call(method, path, ...rest);
      if (status >= 400) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
  const post = succeeding('post');

  return {
    token,
    call,
    post,
    get: succeeding('get'),
    patch: succeeding('patch'),
    delete: succeeding('delete'),
    /** Adds a record to a collection such as '/care-events', and gives the record. */
    create: async (path, fields) => (await post(path, { id: randomUUID(), ...fields })).record,
    /** Uploads a photo's bytes to a family's diary, unless `fields` say otherwise, and gives its key. */
    async addPhoto(family, bytes, fields) {
      const use = { familyId: family.id, key: randomUUID(), purpose: 'diary', ...fields };
      return (await post('/media', photoForm(use, bytes))).key;
    },
  };
}

/** Signs a new person up, and gives their client with their `user`. */
export async function signUp(url, details) {
  const { token, user } = await apiClient(url).post('/auth/signup', details);
  return { ...apiClient(url, token), user };
}

export async function joinFamily(person, { owner, family, relation }) {
  const { code } = await owner.get(`/families/${family.id}/invite`);
  await person.post('/families/join', { code, relation });
}
