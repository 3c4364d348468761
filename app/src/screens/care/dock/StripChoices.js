import { StyleSheet, View } from 'react-native';
import { Choice } from '../../../components/index.js';
import { SPACE } from '../../../constants/theme.js';

/** One row of the strip. Its choices share the width, so each is where the thumb expects it. */
export const StripRow = (props) => <View style={styles.row} {...props} />;

/** One that `isThird` keeps its width while its words change. */
export const StripChoice = ({ isThird, ...props }) => (
  <Choice role="button" icon={false} style={[styles.choice, isThird && styles.third]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs + 2 },
  choice: { flexGrow: 1, minWidth: '20%', paddingHorizontal: SPACE.xs },
  third: { flexBasis: '30%', paddingVertical: 0 },
});
