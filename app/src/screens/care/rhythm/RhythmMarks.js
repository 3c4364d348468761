import { Path } from 'react-native-svg';
import { useColors } from '../../../hooks/useColors.js';

const SLEEP_RADIUS = 4;

function roundedBox({ x, y, width, height }, wantedRadius) {
  const r = Math.min(wantedRadius, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [top, foot] = [`h${across}${corner(1, 1)}`, `h${-across}${corner(-1, -1)}`];
  return `M${x + r} ${y}${top}v${down}${corner(-1, 1)}${foot}v${-down}${corner(1, -1)}z`;
}

/**
 * Sleep boxes, round feeds and square diapers (each `{ x, y }` at its centre). One path for each
 * kind keeps a month of marks to three elements.
 */
export const RhythmMarks = ({ sleeps = [], feeds = [], diapers = [], size }) => {
  const { card, amber, green, chart } = useColors();
  const around = ({ x, y }) => ({ x: x - size / 2, y: y - size / 2, width: size, height: size });
  const path = (boxes, radius) => boxes.map((box) => roundedBox(box, radius)).join('');
  return (
    <>
      <Path d={path(sleeps, SLEEP_RADIUS)} fill={chart.violet} />
      <Path d={path(feeds.map(around), size)} fill={amber} stroke={card} strokeWidth={0.75} />
      <Path d={path(diapers.map(around), 1)} fill={green} stroke={card} strokeWidth={0.75} />
    </>
  );
};
