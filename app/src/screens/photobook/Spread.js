import { StyleSheet, View } from 'react-native';
import { Icon, Photo } from '../../components/index.js';
import { SHADOW, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

/** A photo cropped to a square, as it is printed, or a blank page. `children` lie over it. */
export const Page = ({ photoKey, isChosen, children }) => {
  const { well, blue } = useColors();
  return (
    <View style={[styles.page, { backgroundColor: well }]}>
      {photoKey ? (
        <Photo photoKey={photoKey} purpose="diary" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-outline" tone="border" size={32} />
      )}
      {isChosen && <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: blue }]} />}
      {children}
    </View>
  );
};

/** Two facing pages, with the fold between them. */
export const Spread = ({ children: [left, right], style }) => (
  <View style={[styles.spread, { backgroundColor: useColors().divider }, style]}>
    <View style={styles.half}>{left}</View>
    <View style={styles.half}>{right}</View>
  </View>
);

const styles = StyleSheet.create({
  page: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: SPACE.xs },
  spread: { flexDirection: 'row', gap: 1, padding: 1, ...SHADOW },
  half: { flex: 1 },
});
