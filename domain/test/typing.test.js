import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typedAmount, typedTemperature } from '../index.js';

const outcome = (schema, typed) => {
  const { data, error } = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
};

const CASES = {
  temperature: [
    typedTemperature,
    [
      37.5,
      '37.5',
      '37,5',
      '３７．５',
      '３７。５',
      '３７、５',
      '37.5℃',
      ' 37.5 °C ',
      '37.5度',
      '37.54',
    ],
    [34, '34'],
    [42, '42.0'],
    ['outOfRange', '33.9', '42.1', '375', '99.5'],
    ['notANumber', 'warm', '37.5.1', '99.5°F', '37 5'],
    ['required', '', '　'],
  ],
  amount: [
    typedAmount,
    [120, '120', '１２０', '120ml', '120 mL', '１２０ｍｌ', '120㎖', '120cc', '120.0'],
    [0, '0'],
    [null, '', ' '],
    ['outOfRange', '401', '-5', 'ー５', '1,000'],
    ['wholeNumber', '12.5'],
    ['notANumber', '4oz', '1e2', '0x10', 'ml'],
  ],
};

for (const [name, [schema, ...rows]] of Object.entries(CASES)) {
  for (const [expected, ...typings] of rows) {
    test(`a typed ${name} reads as ${expected}`, () => {
      for (const typed of typings) assert.equal(outcome(schema, typed), expected, typed);
    });
  }
}
