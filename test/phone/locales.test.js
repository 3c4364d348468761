import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { en } from '@hibinoki/app/src/locales/en/index.js';
import { ja } from '@hibinoki/app/src/locales/ja/index.js';

const flatten = (words, path = []) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[[...path, key].join('.'), value]]
      : flatten(value, [...path, key]),
  );
const [english, japanese] = [en, ja].map((files) => files.flatMap((words) => flatten(words)));
const slotsOf = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();

// Japanese has no plural forms, so its keys carry no suffix.
test('Japanese and English have the same keys, with the same values in them', () => {
  const shapeOf = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [key, slotsOf(text)]));
  const unsuffixed = english
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_other$/, ''), text]);
  assert.deepEqual(shapeOf(japanese), shapeOf(unsuffixed));
});

test('no key is worded in two files', () => {
  const keys = japanese.map(([key]) => key);
  assert.deepEqual(
    keys.filter((key, at) => keys.indexOf(key) !== at),
    [],
  );
});

test('every key that the source spells out has its words', () => {
  const source = new URL('../../app/src/', import.meta.url);
  const used = readdirSync(source, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap(
      (file) => readFileSync(new URL(file, source), 'utf8').match(/(?<=\bt\(')[\w.]+/g) ?? [],
    );
  const known = new Map(japanese);
  assert.ok(used.length > 0);
  assert.deepEqual(
    used.filter((key) => !known.has(key)),
    [],
  );
});
