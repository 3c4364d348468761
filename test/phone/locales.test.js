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

function sourceOf(path) {
  const folder = new URL(`../../${path}/`, import.meta.url);
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.js(on)?$/.test(file) && !/^(locales|test|node_modules)\b/.test(file))
    .map((file) => readFileSync(new URL(file, folder), 'utf8'))
    .join();
}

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
  const used = sourceOf('app/src').match(/(?<=\bt\(')[\w.]+/g);
  const known = new Map(japanese);
  assert.ok(used.length > 0);
  assert.deepEqual(
    used.filter((key) => !known.has(key)),
    [],
  );
});

test('no words are left that nothing can show', () => {
  const source = ['app/src', 'domain', 'server/src'].map(sourceOf).join();
  const names = new Set(source.match(/\w+/g));
  // Whole keys and their templates, such as `care.spans.${span}`. A group counts for all it holds.
  const asked = source
    .match(/(?<=['`])[a-z]+(\.(\w+|\$\{.+?\}))+(?=['`])/g)
    .map((key) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '[^.]+')}(\\.|$)`));
  const isShown = (key) =>
    asked.some((pattern) => pattern.test(key)) &&
    (key.includes('.values.') || names.has(key.split('.').at(-1)));

  assert.deepEqual(
    japanese.map(([key]) => key).filter((key) => !isShown(key)),
    [],
  );
});
