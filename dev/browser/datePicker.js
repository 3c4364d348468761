import { FONT, PALETTES, RADIUS, SPACE } from '@hibinoki/app/src/constants/theme.js';
import { lightFormat } from 'date-fns/lightFormat';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const Picker = ({ mode, value, min, max, label, isDark, onChange }) => {
  const colorScheme = isDark ? 'dark' : 'light';
  const { ink, card, border } = PALETTES[colorScheme];
  const shown = (date) => date && lightFormat(date, PATTERNS[mode]);

  const report = (event) => {
    const typed = event.target.value;
    const wallTime =
      mode === 'date' ? `${typed}T12:00` : `${lightFormat(value, PATTERNS.date)}T${typed}`;
    if (typed && event.target.validity.valid) onChange(event, new Date(wallTime));
  };

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={shown(value)}
      min={shown(min)}
      max={shown(max)}
      style={{
        font: `20px ${FONT.regular}`,
        padding: SPACE.md,
        borderRadius: RADIUS.tile,
        border: `1px solid ${border}`,
        background: card,
        color: ink,
        colorScheme,
      }}
      onChange={report}
    />
  );
};

export const datePicker = { Picker, hasOwnDialog: false };
