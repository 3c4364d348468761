import { StyleSheet } from 'react-native';
import { AppText } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Says whose vaccinations these are, on a phone that has more than one child. */
export const ChildLine = () => {
  const { child, families } = useFamily();
  const format = useFormat();
  const today = useToday();
  if (families.flatMap(({ children }) => children).length === 1) return null;
  return (
    <AppText variant="detail" bold style={styles.line}>
      {format.facts(child.name, format.age(child, today))}
    </AppText>
  );
};

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACE.xs } });
