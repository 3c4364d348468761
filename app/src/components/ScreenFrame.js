import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { ScreenHeader } from './ScreenHeader.js';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The gradient, the safe area, the centred column and, given a `title`, the header. */
export const ScreenFrame = ({ children, ...header }) => {
  const { gradient } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <LinearGradient colors={gradient} {...DIAGONAL} style={styles.fill}>
      <View style={[styles.column, { marginTop: top, marginBottom: isAboveTabBar ? 0 : bottom }]}>
        {header.title && <ScreenHeader {...header} />}
        {children}
      </View>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, ...COLUMN },
});
