import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';

/** Buttons side by side, or one under another when their words need the room. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map((button) => (
      <View key={button.key} style={styles.place}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  place: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
