import { toothNames } from '@hibinoki/domain';

const bearings = { upper: 'Upper', lower: 'Lower', right: 'Right', left: 'Left' };

export default {
  teeth: {
    title: 'Teeth',
    how: 'Tap a tooth to record its dates. Right and left are your child’s own.',
    bearings,
    states: { none: 'Not in yet', erupted: 'In, not yet replaced', replaced: 'Replaced' },
    number: '{{number}}',
    notReplaced_one: 'baby tooth\nnot yet replaced',
    notReplaced_other: 'baby teeth\nnot yet replaced',
    counts: {
      erupted_one: '{{count}} tooth',
      erupted_other: '{{count}} teeth',
      replaced_one: '{{count}} replaced',
      replaced_other: '{{count}} replaced',
    },
    cameIn: '{{tooth}} came in',
    wasReplaced: '{{tooth}} was replaced',
    kinds: {
      A: 'Central incisor',
      B: 'Lateral incisor',
      C: 'Canine',
      D: 'First molar',
      E: 'Second molar',
    },
    usually: {
      erupts: 'Often comes in at {{from}}–{{to}} months',
      sheds: 'Often replaced at {{from}}–{{to}} years',
    },
    beforeBirth: 'Teeth come later',
    beforeBirthHint: 'Once your baby is born, you can record each tooth here as it comes in.',
  },
  records: {
    tooth: {
      name: 'Tooth',
      ops: { create: 'Tooth' },
      deletion: { title: 'Delete these dates', question: 'Delete this tooth’s dates?' },
      fields: { position: 'Tooth', eruptedOn: 'Came in on', replacedOn: 'Replaced on' },
      values: {
        position: toothNames(({ jaw, side, letter }) => `${bearings[jaw]} ${side} ${letter}`),
      },
    },
  },
  faults: {
    notErupted: 'First choose the day that this tooth came in.',
    beforeEruption: 'A tooth cannot be replaced before it came in. Please check both dates.',
  },
};
