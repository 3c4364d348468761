import { StyleSheet, View } from 'react-native';
import { CardList, Row } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { DoseRow } from './DoseRow.js';

/** A checklist of doses under a heading, which takes a Row's props. `children` close the card. */
export const DosesCard = ({ doses, warnings, testID, children, ...heading }) => (
  <CardList testID={testID}>
    <Row {...heading} />
    <View style={styles.list}>
      {doses.map((dose) => (
        <DoseRow key={dose.key} dose={dose} warning={warnings?.[dose.key]} />
      ))}
      {children && <View style={styles.foot}>{children}</View>}
    </View>
  </CardList>
);

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.xs },
  foot: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm, gap: SPACE.md },
});
