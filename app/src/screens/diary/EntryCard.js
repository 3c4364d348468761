import { isShareOpen, toInstant } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, PhotoMosaic, Pill, Touchable } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useNow } from '../../hooks/useClock.js';
import { EntryHeading } from './EntryHeading.js';

const Footnote = ({ icon, text }) => (
  <View style={styles.footnote}>
    <Icon name={icon} tone="muted" size={16} />
    <AppText variant="detail" tone="muted" style={styles.footnoteText}>
      {text}
    </AppText>
  </View>
);

/** An entry in the feed. `news` is 'entry' or 'comment' when that is new to this phone. */
export const EntryCard = memo(function EntryCard({ entry, commentCount, shares, news }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = toInstant(useNow());
  const footnotes = [
    commentCount > 0 && {
      icon: 'comment-outline',
      text: t('comments.count', { count: commentCount }),
    },
    shares.some((share) => isShareOpen(share, now)) && {
      icon: 'email-outline',
      text: t('sharing.isShared'),
    },
    entry.version === 0 && { icon: 'cloud-off-outline', text: t('sync.waiting') },
  ].filter(Boolean);

  return (
    <Touchable testID="entry" onPress={() => navigation.navigate('Entry', { id: entry.id })}>
      <Card>
        <EntryHeading
          entry={entry}
          aside={news && <Pill tone="rose" text={t(`diary.news.${news}`)} />}
        />
        <PhotoMosaic isPreview keys={entry.photoKeys} purpose="diary" />
        {Boolean(entry.text) && <AppText numberOfLines={4}>{entry.text.trimEnd()}</AppText>}
        {footnotes.length > 0 && (
          <View style={styles.footnotes}>
            {footnotes.map((footnote) => (
              <Footnote key={footnote.icon} {...footnote} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  footnotes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  footnote: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  footnoteText: { flexShrink: 1 },
});
