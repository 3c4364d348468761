import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/index.js';
import { RADIUS, SPACE, TARGET, TYPE } from '../../../constants/theme.js';
import { useColors } from '../../../hooks/useColors.js';

/** Room for both lines of its `caption` is always kept, so the button never moves under a thumb. */
export const CareButton = ({ icon, tone, title, caption = [], isFilled, onPress }) => {
  const colors = useColors();
  const ink = isFilled ? 'onFill' : tone;
  const lines = caption.filter(Boolean);

  return (
    <Touchable shrinks label={[title, ...lines].join(', ')} style={styles.button} onPress={onPress}>
      <View style={[styles.tile, { backgroundColor: isFilled ? colors[tone] : colors.tint[tone] }]}>
        <Icon name={icon} tone={ink} size={28} />
        <AppText variant="chip" bold tone={ink}>
          {title}
        </AppText>
      </View>
      <AppText
        variant="tab"
        tone="muted"
        centered

        style={styles.caption}
      >
        {lines.join('\n')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, gap: SPACE.xs },
  tile: {
    minHeight: TARGET.care,
    marginHorizontal: 3,
    borderRadius: RADIUS.tile,
    paddingVertical: SPACE.sm,
    alignItems: 'center',
    gap: 2,
  },
  caption: { minHeight: 2 * TYPE.tab.lineHeight, letterSpacing: -0.6 },
});
