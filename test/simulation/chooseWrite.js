import { MINUTE_MS, definitions, isAllowed, plusDays, toInstant } from '@hibinoki/domain';

const MOST_CHILDREN = 3;
const DATE = '2025-06-10';
const instantOf = ({ step, skew }) => toInstant(Date.parse(DATE) + (step * 7 + skew) * MINUTE_MS);
const words =
  (name) =>
  ({ step }) => ({ [name]: `write ${step}` });

/**
 * For each type: what a new record needs besides its parent, and the `mark` that each write sets to
 * a value of its own. `some(type)` is a record that the phone can see.
 */
export const RECIPES = {
  child: { mark: words('name'), fields: () => ({ status: 'born', birthDate: '1990-01-01' }) },
  careEvent: {
    mark: words('note'),
    fields: (turn) => ({
      type: turn.dice.pick(['feed', 'diaper', 'sleep']),
      startAt: instantOf(turn),
    }),
  },
  entry: { mark: words('text'), fields: () => ({ date: DATE }) },
  comment: { mark: words('text') },
  clinic: { mark: words('name') },
  visit: {
    mark: words('symptoms'),
    fields: async ({ some }) => ({ date: DATE, clinicId: (await some('clinic'))?.id }),
  },
  measurement: {
    mark: ({ step }) => ({ weightKg: (1000 + step) / 1000 }),
    fields: () => ({ date: DATE }),
  },
  healthProfile: { mark: words('allergies') },
  dose: {
    mark: words('lot'),
    fields: ({ dice }) => ({ vaccineCode: dice.pick(['pcv', 'hepB']), doseNo: 1 + dice.below(20) }),
  },
  tooth: {
    mark: ({ step }) => ({ eruptedOn: plusDays('1980-01-01', step) }),
    fields: ({ dice }) => ({ position: 1 + dice.below(20) }),
  },
  handbookRecord: {
    mark: words('note'),
    fields: ({ dice }) => ({ itemId: `item-${dice.below(200)}` }),
  },
};

const OFTEN = Object.keys(RECIPES)
  .filter((type) => type !== 'child')
  .concat(Array(6).fill('careEvent'));

async function creation(type, turn) {
  const { parent, parentField } = definitions[type];
  const { mark, fields } = RECIPES[type];
  const parentId = (await turn.some(parent))?.id;
  return (
    parentId && {
      type,
      op: 'create',
      fields: { [parentField]: parentId, ...(await fields?.(turn)), ...mark(turn) },
    }
  );
}

/** Something that this person could do on this phone just now, if there is any such thing. */
export async function chooseWrite(phone, actor, moment) {
  const { dice } = moment;
  const { family } = actor;
  const latest = (type) => phone.list({ type, familyId: family.id, newestFirst: true, limit: 12 });
  const some = async (type) => (type === 'family' ? family : dice.pick(await latest(type)));
  const turn = { ...moment, some };
  const type = dice.oneIn(100) ? 'child' : dice.pick(OFTEN);
  const op = dice.pick(['create', 'create', 'create', 'create', 'update', 'update', 'delete']);
  const record = await some(type);
  const may = (wanted) => isAllowed({ type, op: wanted, record }, actor);

  const isFull = type === 'child' && (await latest(type)).length >= MOST_CHILDREN;
  if (op === 'create') return may(op) && !isFull && creation(type, turn);
  if (record?.type === 'sleep' && dice.oneIn(2)) {
    return { type, op: 'stop', id: record.id, fields: { at: instantOf(turn) } };
  }
  // The app empties a slot and never deletes it, and a deleted child would leave little to check.
  const isKept = op === 'delete' && (type === 'child' || definitions[type].slot);
  if (!record || isKept || !may(op)) return null;
  return {
    type,
    op,
    id: record.id,
    fields: { ...RECIPES[type].mark(turn), baseVersion: record.version },
  };
}
