import { isTimeZone, zoneName } from '../time/index.js';

// A phone cannot list every zone. A family that lives in another gets it from the owner's phone.
const COMMON_ZONES = [
  'Asia/Tokyo',
  'Asia/Seoul',
  'Asia/Shanghai',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Dubai',
  'Europe/Berlin',
  'Europe/London',
  'America/Sao_Paulo',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  'Australia/Sydney',
];

/** `[{ timeZone, name }]`: the zones in `first`, then the common ones that go by another name. */
export function zoneChoices(first, now, locale) {
  const named = (zones) =>
    zones
      .filter(isTimeZone)
      .map((timeZone) => ({ timeZone, name: zoneName(now, timeZone, locale) }));
  const own = named([...new Set(first)]);
  const isAnother = ({ name }) => !own.some((zone) => zone.name === name);
  return [...own, ...named(COMMON_ZONES).filter(isAnother)];
}
