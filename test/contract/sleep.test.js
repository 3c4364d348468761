import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { MINUTE_MS, isOpenSleep, toInstant, totalsByDay } from '@hibinoki/domain';
import fc from 'fast-check';
import { assertRefused } from '../support/assertRefused.js';
import { familyDetails, logCare, newFamily, recordsOf } from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

const DAY = '2025-06-10';
const at = (time) => `${DAY}T${time}:00.000Z`;

/** Every order in which two phones' writes can arrive, each phone keeping its own order. */
function arrivals([first, ...restOfFirst], second) {
  if (!first) return [second];
  return Array.from({ length: second.length + 1 }, (_, ahead) =>
    arrivals(restOfFirst, second.slice(ahead)).map((rest) => [
      ...second.slice(0, ahead),
      first,
      ...rest,
    ]),
  ).flat();
}

forEachBackend('sleep', (backend) => {
  let people;
  before(async () => (people = await newFamily(backend.url)));

  /** Plays `[who, 'start' | 'stop' | 'undo', sleep's digit, instant]` for a new child. */
  async function play(steps) {
    const { owner, family } = people;
    const child = await owner.create('/children', {
      ...familyDetails().child,
      familyId: family.id,
    });
    const tail = randomUUID().slice(1);
    for (const [who, action, digit, instant] of steps) {
      const id = digit + tail;
      if (action === 'start')
        await logCare(people[who], child, { id, type: 'sleep', startAt: instant });
      if (action === 'stop') await people[who].post(`/care-events/${id}/stop`, { at: instant });
      if (action === 'undo') await people[who].delete(`/care-events/${id}/stop`);
    }
    const sleeps = (await recordsOf(owner, child, 'careEvent')).sort((a, b) =>
      a.id.localeCompare(b.id),
    );
    const [{ sleepMinutes }] = totalsByDay(sleeps, { from: DAY, to: DAY, timeZone: 'UTC' });
    return { sleeps, outcome: { sleepMinutes, open: sleeps.filter(isOpenSleep).length } };
  }

  for (const { name, shared = [], mother, father, outcome } of [
    {
      name: 'both stop one sleep',
      shared: [['owner', 'start', 1, at('13:00')]],
      mother: [['owner', 'stop', 1, at('14:00')]],
      father: [['member', 'stop', 1, at('14:05')]],
      outcome: { sleepMinutes: 60, open: 0 },
    },
    {
      name: 'both start one sleep, and one stops it',
      mother: [['owner', 'start', 1, at('10:50')]],
      father: [
        ['member', 'start', 2, at('11:00')],
        ['member', 'stop', 2, at('11:25')],
      ],
      outcome: { sleepMinutes: 35, open: 0 },
    },
    {
      name: 'a morning nap arrives during the night’s sleep',
      mother: [
        ['owner', 'start', 1, at('10:00')],
        ['owner', 'stop', 1, at('11:00')],
      ],
      father: [['member', 'start', 2, at('20:00')]],
      outcome: { sleepMinutes: 60, open: 1 },
    },
    {
      name: 'one undoes a stop, and the other’s stands',
      shared: [['owner', 'start', 1, at('13:00')]],
      mother: [
        ['owner', 'stop', 1, at('13:10')],
        ['owner', 'undo', 1],
      ],
      father: [['member', 'stop', 1, at('14:05')]],
      outcome: { sleepMinutes: 65, open: 0 },
    },
    {
      name: 'a late stop of one sleep falls inside the next',
      shared: [['owner', 'start', 1, at('13:00')]],
      mother: [
        ['owner', 'stop', 1, at('14:00')],
        ['owner', 'start', 2, at('14:02')],
      ],
      father: [['member', 'stop', 1, at('14:05')]],
      outcome: { sleepMinutes: 60, open: 1 },
    },
    {
      name: 'a slow clock stops a sleep before it began',
      shared: [['owner', 'start', 1, at('13:00')]],
      mother: [],
      father: [['member', 'stop', 1, at('12:58')]],
      outcome: { sleepMinutes: 0, open: 0 },
    },
  ]) {
    test(`${name}, in every order`, async () => {
      for (const order of arrivals(mother, father)) {
        assert.deepEqual((await play([...shared, ...order])).outcome, outcome);
      }
    });
  }

  test('the author’s typed end replaces every stop, but cannot come before the start', async () => {
    const { sleeps } = await play([
      ['owner', 'start', 1, at('13:00')],
      ['member', 'stop', 1, at('13:10')],
    ]);
    const edit = (fields) => people.owner.call('patch', `/care-events/${sleeps[0].id}`, fields);
    assert.equal((await edit({ note: 'in the pram' })).body.record.endAt, at('13:10'));
    assert.equal((await edit({ endAt: at('14:30') })).body.record.endAt, at('14:30'));
    await assertRefused(edit({ startAt: at('15:00') }), 400, 'invalid', {
      endAt: 'endBeforeStart',
    });
  });

  test('any two phones’ taps give the same sleeps, with one open at most, in every order', async () => {
    // Few distinct times, so that ties are common.
    const taps = fc.array(fc.nat(8), { minLength: 1, maxLength: 3 }).map((ticks) => ticks.sort());
    const stepsOf = (who, firstDigit, ticks) =>
      ticks.map((tick, tap) => [
        who,
        tap % 2 === 0 ? 'start' : 'stop',
        firstDigit + tap - (tap % 2),
        toInstant(Date.parse(DAY) + tick * 10 * MINUTE_MS),
      ]);

    const converges = async (mother, father) => {
      const endings = new Set();
      for (const order of arrivals(stepsOf('owner', 0, mother), stepsOf('member', 1, father))) {
        const { sleeps, outcome } = await play(order);
        assert.ok(outcome.open <= 1);
        endings.add(
          JSON.stringify([outcome, sleeps.map(({ endAt, endInferred }) => [endAt, endInferred])]),
        );
      }
      assert.equal(endings.size, 1);
    };
    await fc.assert(fc.asyncProperty(taps, taps, converges), { seed: 1, numRuns: 10 });
  });
});
