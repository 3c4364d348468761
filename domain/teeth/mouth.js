import teeth from '../data/teeth.json' with { type: 'json' };

export const TOOTH_STATES = ['none', 'erupted', 'replaced'];

export const toothAt = (position) => teeth[position - 1];

/** Every tooth's name by its position, as `nameOf({ jaw, side, letter })` words it. */
export const toothNames = (nameOf) =>
  Object.fromEntries(teeth.map((tooth) => [tooth.position, nameOf(tooth)]));

function stateOf({ eruptedOn, replacedOn } = {}) {
  if (replacedOn) return 'replaced';
  return eruptedOn ? 'erupted' : 'none';
}

const datesOf = ({ eruptedOn, replacedOn }) =>
  [...new Set([eruptedOn, replacedOn])].filter(Boolean);

/** All twenty `teeth` with their state, the `counts` by state, and their `days`, newest first. */
export function mouthOf(records) {
  const stated = teeth.map((tooth) => ({
    ...tooth,
    state: stateOf(records.find(({ position }) => position === tooth.position)),
  }));
  const countOf = (wanted) => stated.filter(({ state }) => state === wanted).length;
  return {
    teeth: stated,
    counts: Object.fromEntries(TOOTH_STATES.map((state) => [state, countOf(state)])),
    days: records
      .flatMap((tooth) => datesOf(tooth).map((date) => ({ tooth, date })))
      .sort(
        (a, b) => Date.parse(b.date) - Date.parse(a.date) || a.tooth.position - b.tooth.position,
      ),
  };
}
