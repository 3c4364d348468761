import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/index.js';
import { RADIUS, TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

// Each differs in shape too, since three of the colours are near neighbours.
const DOT_LOOKS = {
  diary: { tone: 'rose', shape: 'diamond' },
  care: { tone: 'amber', shape: 'round' },
  visit: { tone: 'teal', shape: 'square' },
  vaccine: { tone: 'blue', shape: 'ring' },
  handbook: { tone: 'green', shape: 'leaf' },
};

export const Dot = ({ kind, size = 6 }) => {
  const { tone, shape } = DOT_LOOKS[kind];
  const color = useColors()[tone];
  return (
    <View
      style={[
        { width: size, height: size, backgroundColor: color, borderColor: color },
        styles[shape],
      ]}
    />
  );
};

/** One day of the grid, with the props that react-native-calendars gives it. */
export const DayCell = ({ date, marking: { kinds, label, isChosen, isToday }, onPress }) => {
  const { blue, tint } = useColors();
  const chosenLook = isChosen && { backgroundColor: tint.blue, borderColor: blue };

  return (
    <Touchable label={label} style={[styles.cell, chosenLook]} onPress={() => onPress(date)}>
      <AppText
        bold={isToday || isChosen}
        tone={isToday ? 'rose' : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </AppText>
      <View style={styles.dots}>
        {kinds.map((kind) => (
          <Dot key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: TARGET.least,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 2 },
  round: { borderRadius: RADIUS.pill },
  square: { borderRadius: 1 },
  diamond: { transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  ring: {
    borderRadius: RADIUS.pill,
    borderWidth: 1.75,
    backgroundColor: 'transparent',
    transform: [{ scale: 1.15 }],
  },
  leaf: {
    borderTopLeftRadius: RADIUS.pill,
    borderBottomRightRadius: RADIUS.pill,
    transform: [{ scale: 1.15 }],
  },
});
