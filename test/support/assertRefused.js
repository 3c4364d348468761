import assert from 'node:assert/strict';

/** `reply` is a client's `call`. Give `fields` to check those too. */
export async function assertRefused(reply, status, code, fields) {
  const { status: got, body } = await reply;
  assert.deepEqual({ status: got, code: body.error?.code }, { status, code });
  if (fields) assert.deepEqual(body.error.fields, fields);
}
