import assert from 'node:assert/strict';
import { test } from 'node:test';
import { growthChart, growthHistory, typedWeight } from '../index.js';

for (const [result, typings] of [
  [
    3.205,
    ['3.205', '3205', '3,205', '3205g', '3,205 g', '３２０５グラム', '３．２０５ｋｇ', '3.205㎏'],
  ],
  [14.2, ['14,2', '14.2キロ', '14200']],
  [0.48, ['480', '0.48']],
  [null, ['', ' ']],
  ['outOfRange', ['3205kg', '3.2g', '150', '0', '-3']],
  ['notANumber', ['7lb', '3kg200g', 'g']],
]) {
  test(`a weight typed as ${typings.join(' or ')} gives ${result}`, () => {
    for (const text of typings) {
      const { data, error } = typedWeight.safeParse(text);
      assert.equal(error ? error.issues[0].message : data, result, text);
    }
  });
}

const girl = { birthDate: '2020-03-01', sex: 'f' };

test('the chart joins measurements and handbook figures, and leaves out any before the birth', () => {
  const history = growthHistory(
    [
      { date: '2019-03-20', weightKg: 9 },
      { date: '2020-03-20', weightKg: 3.5 },
      { date: '2020-03-25', heightCm: 52 },
    ],
    [
      { achievedOn: '2020-03-01', weightKg: 3 },
      { achievedOn: '2020-03-28', weightKg: null },
      { achievedOn: '2020-04-01', weightKg: 4 },
    ],
  );
  assert.equal(history.length, 5);
  assert.deepEqual(
    growthChart(girl, history, 'weightKg').points.map(({ value }) => value),
    [3, 3.5, 4],
  );
});

test('the band is cut at the chart’s edge, ends with the survey, and needs a sex', () => {
  const { band } = growthChart(girl, [], 'heightCm');
  assert.deepEqual(band[0], { months: 0, p3: 44.5, p97: 52 });
  assert.deepEqual([band.at(-1).months, band.at(-1).p3.toFixed(2)], [6, '61.15']);

  const older = growthChart(girl, [{ date: '2024-06-01', headCm: 50 }], 'headCm');
  assert.deepEqual([older.spanMonths, older.band.at(-1).months], [60, 33]);
  assert.deepEqual(growthChart({ ...girl, sex: null }, [], 'heightCm').band, []);
});
