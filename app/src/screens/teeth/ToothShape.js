import Svg, { Path, Text } from 'react-native-svg';
import { FONT } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

// Each crown is drawn around its own centre, with the lip or cheek above it.
const CROWNS = {
  A: 'M-18-8Q-18-16-9-16H9Q18-16 18-8C18 6 11 16 0 16S-18 6-18-8Z',
  B: 'M-16-7Q-16-15-8-15H8Q16-15 16-7C16 5 10 15 0 15S-16 5-16-7Z',
  C: 'M-5-16Q0-19 5-16L13-10Q18-6 17 0C15 10 8 17 0 17S-15 10-17 0Q-18-6-13-10Z',
  D: 'M0-14C9-18 18-14 17-4V4C18 14 9 18 0 14C-9 18-18 14-17 4V-4C-18-14-9-18 0-14Z',
  E: 'M0-15C11-21 22-11 17 0C22 11 11 21 0 15C-11 21-22 11-17 0C-22-11-11-21 0-15Z',
};
const TICK = 'M-7 0L-2 5L7-5';

/** A tooth is dashed until it is in, then filled, and ticked once it is replaced. */
export const ToothShape = ({ letter, state, size, turn = 0 }) => {
  const { border, card, green, muted, onFill, violet } = useColors();
  const crown = {
    none: { fill: 'none', stroke: border, strokeDasharray: '3 4' },
    erupted: { fill: violet, stroke: violet },
    replaced: { fill: card, stroke: border },
  }[state];

  return (
    <Svg
      width={size}
      height={size}
      viewBox="-22 -22 44 44"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={CROWNS[letter]} transform={`rotate(${turn})`} strokeWidth={1.25} {...crown} />
      {state === 'replaced' ? (
        <Path d={TICK} fill="none" stroke={green} strokeWidth={2.5} />
      ) : (
        <Text
          y={5}
          textAnchor="middle"
          fontSize={14}
          fontFamily={state === 'erupted' ? FONT.bold : FONT.regular}
          fill={state === 'erupted' ? onFill : muted}
        >
          {letter}
        </Text>
      )}
    </Svg>
  );
};
