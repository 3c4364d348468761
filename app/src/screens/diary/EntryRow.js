import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Photo, Row } from '../../components/index.js';
import { RADIUS, TARGET } from '../../constants/theme.js';
import { useMemberName } from '../../hooks/useFamily.js';
import { useEntryFacts } from './EntryHeading.js';

/** The first words of an entry, a draft or a comment, or else how many photos it has. */
export const Excerpt = ({ text, photoKeys }) => {
  const { t } = useTranslation();
  return (
    <AppText variant="detail" numberOfLines={2}>
      {text.trim().replace(/\s*\n\s*/g, ' ') || t('photos.count', { count: photoKeys.length })}
    </AppText>
  );
};

/** An entry in a few lines, for a CardList on any screen. `text` replaces its opening words. */
export const EntryRow = ({ entry, text = entry.text }) => {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const facts = useEntryFacts(entry);
  const [photoKey] = entry.photoKeys;
  return (
    <Row
      testID="entry-row"
      title={nameOf(entry.authorId)}
      detail={facts}
      end={photoKey && <Photo isTiny photoKey={photoKey} purpose="diary" style={styles.photo} />}
      onPress={() => navigation.navigate('Entry', { id: entry.id })}
    >
      <Excerpt text={text} photoKeys={entry.photoKeys} />
    </Row>
  );
};

const styles = StyleSheet.create({
  photo: { width: TARGET.care, height: TARGET.care, borderRadius: RADIUS.tile },
});
