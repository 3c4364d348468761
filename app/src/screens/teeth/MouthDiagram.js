import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, AxisLabel, Touchable } from '../../components/index.js';
import { RADIUS, TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { ToothShape } from './ToothShape.js';

// The drawing's own units are points on the narrowest phone. Its origin is the mouth's centre.
const [WIDTH, HEIGHT] = [272, 404];
const GUM = 'M-110-35C-110-122-64-177 0-177S110-122 110-35';
const UPPER_LEFT = {
  A: { x: 22, y: -175, turn: 12 },
  B: { x: 62, y: -155, turn: 40 },
  C: { x: 90, y: -121, turn: 61 },
  D: { x: 105, y: -80, turn: 77 },
  E: { x: 110, y: -37, turn: 88 },
};
const BEARINGS = { upper: [0, -126], lower: [0, 134], right: [-110, 4], left: [110, 4] };

/** As in the paper handbook we face the child, whose right is on our left. */
function placeOf({ jaw, side, letter }) {
  const { x, y, turn } = UPPER_LEFT[letter];
  const across = side === 'left' ? 1 : -1;
  return jaw === 'upper'
    ? { x: x * across, y, turn: turn * across }
    : { x: x * across, y: -y, turn: 180 - turn * across };
}

const share = (length, whole) => `${(length / whole) * 100}%`;

const ToothButton = ({ tooth, onPress }) => {
  const { t } = useTranslation();
  const { x, y, turn } = placeOf(tooth);
  const left = share(x + (WIDTH - TARGET.least) / 2, WIDTH);
  const top = share(y + (HEIGHT - TARGET.least) / 2, HEIGHT);
  const label = t('common.labelled', {
    label: t(`records.tooth.values.position.${tooth.position}`),
    value: t(`teeth.states.${tooth.state}`),
  });

  return (
    <Touchable shrinks label={label} style={[styles.tooth, { left, top }]} onPress={onPress}>
      <ToothShape letter={tooth.letter} state={tooth.state} turn={turn} size="100%" />
    </Touchable>
  );
};

/** Both jaws, around the count of the baby teeth that are in and not yet replaced. */
export const MouthDiagram = ({ teeth, count, onPick }) => {
  const { t } = useTranslation();
  const gum = {
    d: GUM,
    fill: 'none',
    stroke: useColors().tint.rose,
    strokeWidth: 50,
    strokeLinecap: 'round',
  };

  return (
    <View style={styles.mouth}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
          <Path {...gum} />
          <Path {...gum} transform="scale(1 -1)" />
          {Object.entries(BEARINGS).map(([name, [x, y]]) => (
            <AxisLabel key={name} x={x} y={y} fontSize={12}>
              {t(`teeth.bearings.${name}`)}
            </AxisLabel>
          ))}
        </Svg>
      </View>
      <View accessible testID="teeth-count" style={styles.count}>
        <AppText variant="display" tone="violet" centered maxFontSizeMultiplier={1.3}>
          {count}
        </AppText>
        <AppText variant="detail" tone="muted" centered maxFontSizeMultiplier={1.3}>
          {t('teeth.notReplaced', { count })}
        </AppText>
      </View>
      {teeth.map((tooth) => (
        <ToothButton key={tooth.position} tooth={tooth} onPress={() => onPick(tooth.position)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  mouth: {
    width: '100%',
    maxWidth: 300,
    aspectRatio: WIDTH / HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { width: '50%' },
  tooth: {
    position: 'absolute',
    width: share(TARGET.least, WIDTH),
    height: share(TARGET.least, HEIGHT),
    borderRadius: RADIUS.pill,
  },
});
