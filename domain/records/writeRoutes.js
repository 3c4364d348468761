import { definitions } from './definitions.js';

/** The HTTP form of every write, for the server that answers it and the phone that sends it. */
export const writeRoutes = Object.values(definitions)
  .filter(({ input }) => input)
  .flatMap(({ type, collection, actions }) => [
    { type, op: 'create', method: 'post', path: `/${collection}` },
    { type, op: 'update', method: 'patch', path: `/${collection}/:id` },
    { type, op: 'delete', method: 'delete', path: `/${collection}/:id` },
    ...Object.entries(actions).map(([op, { method, path }]) => ({
      type,
      op,
      method,
      path: `/${collection}/:id/${path}`,
    })),
  ]);

export function requestFor({ type, op, id, fields }) {
  const { method, path } = writeRoutes.find((route) => route.type === type && route.op === op);
  const body = method === 'delete' ? undefined : { ...fields, id };
  return { method, path: path.replace(':id', id), body };
}
