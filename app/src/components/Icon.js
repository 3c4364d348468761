import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export const Icon = ({ name, tone = 'ink', size = 24 }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} />
);

export const IconDisc = ({ name, tone = 'blue', size = 40 }) => {
  const backgroundColor = useColors().tint[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
