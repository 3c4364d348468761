import { randomUUID } from 'node:crypto';

// In order: the owner, the record's author, another member, another family's owner, nobody.
export const ANYONE = [200, 200, 200, 200, 200];
export const SIGNED_IN = [200, 200, 200, 200, 401];
export const MEMBERS = [200, 200, 200, 403, 401];
export const AUTHOR_OR_OWNER = [200, 200, 403, 403, 401];
export const AUTHOR = [403, 200, 403, 403, 401];
export const OWNER = [200, 403, 403, 403, 401];

/** The three rows of a collection. `fields(scene)` makes a record, and `edit` changes one. */
export function collectionRows(path, { fields, edit, madeBy = 'author', ...statuses }) {
  const { create = MEMBERS, update, remove = AUTHOR_OR_OWNER } = statuses;
  const existing = async (scene) =>
    `${path}/${(await scene[madeBy].create(path, await fields(scene))).id}`;
  return {
    [`POST ${path}`]: {
      statuses: create,
      request: async (scene) => [path, { id: randomUUID(), ...(await fields(scene)) }],
    },
    [`PATCH ${path}/:id`]: {
      statuses: update,
      request: async (scene) => [await existing(scene), edit],
    },
    [`DELETE ${path}/:id`]: { statuses: remove, request: async (scene) => [await existing(scene)] },
  };
}
