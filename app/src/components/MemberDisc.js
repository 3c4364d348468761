import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { useFamily } from '../hooks/useFamily.js';
import { AppText } from './AppText.js';
import { IconDisc } from './Icon.js';

const TONES = ['violet', 'blue', 'rose', 'green', 'amber', 'teal'];

/** A member's initial, on a colour of their own. Their name must stand beside it. */
export const MemberDisc = ({ userId, size = 40 }) => {
  const { tint } = useColors();
  const { members } = useFamily().family;
  const at = members.findIndex((member) => member.userId === userId);
  if (at < 0) return <IconDisc name="account-outline" tone="muted" size={size} />;

  const tone = TONES[at % TONES.length];
  const [initial] = members[at].displayName;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tint[tone] }]}
    >
      <AppText bold tone={tone} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
