import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  encodingsFor,
  excerptOf,
  indexDiary,
  inviteCodeIn,
  photoKeysIn,
  searchIndex,
  shrunkSize,
  withoutPhoto,
} from '../index.js';

const index = indexDiary(
  [
    { id: 'milk', text: 'よく寝ました。ミルクを120ml飲みました！' },
    { id: 'park', text: 'Hana’s first café, then the Park.' },
    { id: 'shot', text: '' },
  ],
  [{ entryId: 'shot', text: '予防接種、パパとがんばったね' }],
);

const SEARCHES = {
  みるく: ['milk'],
  ﾐﾙｸ: ['milk'],
  '１２０ＭＬ': ['milk'],
  '寝　ミルク': ['milk'],
  "PARK hana's cafe": ['park'],
  接種: ['shot'],
  ﾊﾟﾊﾟ: ['shot'],
  はは: [],
  'ミルク park': [],
  '%': [],
  '　': [],
};
for (const [query, ids] of Object.entries(SEARCHES)) {
  test(`searching for "${query}" finds [${ids}]`, () => {
    assert.deepEqual(
      searchIndex(index, query).map(({ record }) => record.id),
      ids,
    );
  });
}

test('a match shows the sentence that holds the word', () => {
  assert.equal(excerptOf(index[0], 'みるく'), 'ミルクを120ml飲みました！');
});

test('any word copied from an entry finds it', () => {
  const word = fc.string({ unit: 'grapheme', minLength: 1 }).map((text) => `x${text}`);
  const property = fc.property(word, word, word, (...words) => {
    assert.equal(searchIndex(indexDiary([{ text: words.join(' ') }], []), words[1]).length, 1);
  });
  fc.assert(property, { seed: 1 });
});

const MB = 1024 * 1024;
const ENCODINGS = [
  [{ mimeType: 'image/heic', fileSize: 3 * MB }, ['jpeg', 'small jpeg']],
  [{ mimeType: 'image/jpeg', fileSize: 10 * MB - 1 }, ['jpeg', 'small jpeg']],
  [{ mimeType: 'image/jpeg', fileSize: 10 * MB }, ['small jpeg']],
  [{ mimeType: 'image/heic', fileSize: 9 * MB, width: 16320, height: 12240 }, ['small jpeg']],
  [{ mimeType: 'image/png', fileSize: MB }, ['png', 'small png', 'small jpeg']],
  [{}, ['jpeg', 'small jpeg']],
];
for (const [asset, expected] of ENCODINGS) {
  test(`${JSON.stringify(asset)} is tried as ${expected.join(', then ')}`, () => {
    const tried = encodingsFor(asset).map(({ format, shrinks }) =>
      shrinks ? `small ${format}` : format,
    );
    assert.deepEqual(tried, expected);
  });
}

test('shrinking brings the long side to 2048, and never enlarges', () => {
  assert.deepEqual(shrunkSize({ width: 3024, height: 4032 }), { width: 1536, height: 2048 });
  assert.deepEqual(shrunkSize({ width: 2000, height: 900 }), { width: 2000, height: 900 });
});

test('a record’s photos include those that its history could bring back', () => {
  const entry = { photoKeys: ['a', 'b'], history: [{}, { replaced: { photoKeys: ['c'] } }] };
  assert.deepEqual(photoKeysIn('entry', entry), ['a', 'b', 'c']);
  assert.deepEqual(withoutPhoto('entry', entry, 'a'), { photoKeys: ['b'] });
  assert.deepEqual([photoKeysIn('entry', null), photoKeysIn('comment', entry)], [[], []]);
});

test('an invite code is found in either link, and in a whole message', () => {
  const texts = [
    'hibinoki://join/ABCDE23456',
    '参加してね\nhttps://example.com/join/abcde23456\n招待',
    'hibinoki://join/ABC',
    null,
  ];
  assert.deepEqual(texts.map(inviteCodeIn), ['ABCDE23456', 'ABCDE23456', undefined, undefined]);
});
