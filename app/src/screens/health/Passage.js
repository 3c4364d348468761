import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/** A heading over paragraphs. With no text to show, it draws nothing. */
export const Passage = ({ title, tone = 'blue', texts }) => {
  const paragraphs = texts.filter(Boolean).flatMap((text) => text.split('\n'));
  if (paragraphs.length === 0) return null;
  return (
    <View style={styles.passage}>
      <AppText variant="detail" bold tone={tone} role="heading" aria-level={3}>
        {title}
      </AppText>
      {paragraphs.map((paragraph, at) => (
        <AppText key={at} selectable>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ passage: { gap: SPACE.xs } });
