import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** Switches between a few views. `options` is `[{ value, title }]`. */
export const Segments = ({ label, options, value, onChange }) => {
  const { card, tint } = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: card }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            style={[styles.segment, isChosen && { backgroundColor: tint.blue }]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              maxFontSizeMultiplier={1.5}
              variant="detail"
              centered
              bold={isChosen}
              tone={isChosen ? 'blue' : 'muted'}
            >
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.tile, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: TARGET.least,
    borderRadius: RADIUS.tile - 3,
    paddingHorizontal: SPACE.md,
    justifyContent: 'center',
  },
});
