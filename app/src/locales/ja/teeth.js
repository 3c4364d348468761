import { toothNames } from '@hibinoki/domain';

const bearings = { upper: '上', lower: '下', right: '右', left: '左' };

export default {
  teeth: {
    title: '歯',
    how: '歯をタップして日付を記録します。\n左右は、お子さんから見た向きです。',
    bearings,
    states: {
      none: 'まだ生えていない',
      erupted: '生えかわり前',
      replaced: '生えかわった',
    },
    number: '{{number}}本',
    notReplaced: '生えかわり前の\n乳歯',
    counts: { erupted: '乳歯{{count}}本', replaced: '生えかわり{{count}}本' },
    cameIn: '{{tooth}}が生えました',
    wasReplaced: '{{tooth}}が生えかわりました',
    kinds: {
      A: '乳中切歯（前歯）',
      B: '乳側切歯（前から2番目）',
      C: '乳犬歯（糸切り歯）',
      D: '第一乳臼歯（手前の奥歯）',
      E: '第二乳臼歯（いちばん奥）',
    },
    usually: {
      erupts: '生える目安：生後{{from}}〜{{to}}か月',
      sheds: '生えかわる目安：{{from}}〜{{to}}歳',
    },
    beforeBirth: '歯の記録は生まれてから',
    beforeBirthHint: '赤ちゃんが生まれたら、生えた歯を1本ずつ記録できます。',
  },
  records: {
    tooth: {
      name: '歯',
      ops: { create: '歯の記録' },
      deletion: { title: 'この歯の記録を削除', question: 'この歯の記録を削除しますか？' },
      fields: { position: '歯', eruptedOn: '生えた日', replacedOn: '生えかわった日' },
      values: {
        position: toothNames(({ jaw, side, letter }) => bearings[side] + bearings[jaw] + letter),
      },
    },
  },
  faults: {
    notErupted: '先に、生えた日を選んでください。',
    beforeEruption: '生えた日と同じ日か、それより後の日を選んでください。',
  },
};
