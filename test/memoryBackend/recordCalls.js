import { addressWrite, gone, writeRoutes } from '@hibinoki/domain';
import { userOf } from './accountCalls.js';

export function recordCalls(state) {
  const { records, receipts, now } = state;

  async function commit({ type, op }, request) {
    const { params, body, key } = request;
    const userId = userOf(state, request).id;
    const write = addressWrite({ type, op, id: params?.id ?? body?.id, fields: body });
    records.familyOf(write.anchor, userId);
    const changes = receipts.has(`${userId} ${key}`)
      ? [records.find(type, write.id)]
      : await records.apply(write, { userId, now: now() });
    if (key) receipts.set(`${userId} ${key}`, write.id);
    return { record: changes[0].record, changes };
  }

  const writes = writeRoutes.map((route) => [
    `${route.method.toUpperCase()} ${route.path}`,
    (request) => commit(route, request),
  ]);

  return {
    ...Object.fromEntries(writes),

    'GET /children/:id/changes'(request) {
      const { params, query } = request;
      records.familyOf({ type: 'child', id: params.id }, userOf(state, request).id);
      const { record: child } = records.find('child', params.id);
      if (!child) throw gone();
      return records.changesSince(child, Number(query.get('since')));
    },
  };
}
