import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/index.js';
import { RADIUS, SPACE, TARGET } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

export const CareButton = ({ icon, tone, title, isFilled, onPress }) => {
  const colors = useColors();
  const ink = isFilled ? 'onFill' : tone;
  return (
    <Touchable shrinks label={title} style={styles.button} onPress={onPress}>
      <View style={[styles.tile, { backgroundColor: isFilled ? colors[tone] : colors.tint[tone] }]}>
        <Icon name={icon} tone={ink} size={28} />
        <AppText variant="chip" bold tone={ink} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
  tile: {
    minHeight: TARGET.care,
    borderRadius: RADIUS.tile,
    paddingVertical: SPACE.sm,
    alignItems: 'center',
    gap: 2,
  },
});
