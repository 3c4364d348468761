import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Icon, IconDisc } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A tinted disc, a title and its detail. `aside` (a pill, a time) drops under the words when room
 * runs out; `end` (by default a chevron, if the row opens something) always keeps its place.
 */
export const Row = ({ icon, tone, title, detail, aside, end, onPress, children, ...props }) => {
  const Frame = onPress ? Touchable : View;
  const chevron = onPress && !aside && <Icon name="chevron-right" tone="muted" />;
  return (
    <Frame style={styles.row} onPress={onPress} {...props}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.middle}>
        <View style={styles.words}>
          <AppText bold tone={tone === 'red' ? 'red' : 'ink'}>
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText variant="detail" tone="muted">
              {detail}
            </AppText>
          )}
          {children}
        </View>
        {aside}
      </View>
      {end === undefined ? chevron : end}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET.care,
    paddingVertical: SPACE.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
