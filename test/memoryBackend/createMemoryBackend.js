import { Refusal, notFound } from '@hibinoki/domain';
import { createClock } from '../support/createClock.js';
import { accountCalls } from './accountCalls.js';
import { createRecordStore } from './createRecordStore.js';
import { familyCalls } from './familyCalls.js';
import { mailCodeCalls } from './mailCodeCalls.js';
import { membershipCalls } from './membershipCalls.js';
import { orderCalls } from './orderCalls.js';
import { photoCalls } from './photoCalls.js';
import { recordCalls } from './recordCalls.js';
import { shareCalls } from './shareCalls.js';

export const refusing = (status, code, fields) => ({ status, body: { error: { code, fields } } });

const asSent = (body) => (Buffer.isBuffer(body) ? body : JSON.parse(JSON.stringify(body)));

/** The API in memory, on the domain's rules. `handle(request)` resolves to `{ status, body }`. */
export function createMemoryBackend() {
  const clock = createClock();
  const state = {
    now: clock.now,
    records: createRecordStore(),
    accounts: new Map(),
    tokens: new Map(),
    invites: new Map(),
    receipts: new Map(),
    inbox: { mails: [] },
    partner: { price: { amount: 2980, currency: 'JPY' } },
  };
  const calls = Object.entries({
    ...accountCalls(state),
    ...familyCalls(state),
    ...mailCodeCalls(state),
    ...membershipCalls(state),
    ...orderCalls(state),
    ...photoCalls(state),
    ...recordCalls(state),
    ...shareCalls(state),
  });
  let fault = null;

  async function answer({ method, url, token, key, body }) {
    const [path, query] = url.split('?');
    const asked = `${method.toUpperCase()} ${path}`;
    try {
      for (const [pattern, call] of calls) {
        const match = asked.match(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
        const request = {
          params: match?.groups,
          query: new URLSearchParams(query),
          token,
          key,
          body,
        };
        if (match) return { status: 200, body: asSent(await call(request)) };
      }
      throw notFound();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return refusing(error.status, error.code, error.fields);
    }
  }

  return {
    clock,
    inbox: state.inbox,
    partner: state.partner,
    routes: calls.map(([pattern]) => pattern),
    handle: (request) => (fault ? fault(request, () => answer(request)) : answer(request)),
    /** From now on `next(request, answer)` replies in the backend's place; see faults.js. */
    misbehave: (next) => (fault = next),
    recover: () => (fault = null),
  };
}
