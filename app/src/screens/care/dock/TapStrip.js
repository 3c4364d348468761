import { DIAPER_KINDS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppButton, AppText, Card, Icon, RoundButton } from '../../../components/index.js';
import { SPACE, TARGET } from '../../../constants/theme.js';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useCareWords } from '../useCareWords.js';
import { useSiblings } from '../useSiblings.js';
import { CorrectionChoices } from './CorrectionChoices.js';
import { FeedChoices } from './FeedChoices.js';
import { KindChoices } from './KindChoices.js';

/** The tap is saved already. Everything here is optional. */
export const TapStrip = ({ event, isWake, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { word } = useCareWords();
  const { child } = useFamily();
  const hasSiblings = useSiblings().length > 0;
  const care = useCareActions();
  const attempt = useAttempt();

  const time = format.time((isWake && event.endAt) || event.startAt);
  const sleepNews = isWake ? 'woke' : 'slept';
  const news = t(`care.saved.${event.type === 'sleep' ? sleepNews : 'other'}`, {
    time,
    what: word('type', event.type),
  });

  // Minutes of nursing are more than a tap, so one slip of the thumb must not erase them.
  const question = event.side && {
    title: t('records.careEvent.deletion.question'),
    message: t('common.deleteMessage'),
    action: t('common.delete'),
    isDestructive: true,
  };
  const undo = async () =>
    (await attempt(() => (isWake ? care.undoWake(event) : care.remove(event)), question)) &&
    onClose();

  return (
    <Card testID="tap-strip" style={styles.strip}>
      <ScrollView contentContainerStyle={styles.rows}>
        <View style={styles.heading}>
          <Icon name="check-circle" tone="green" />
          <AppText
            variant="detail"
            bold
            aria-live="polite"

            style={styles.news}
          >
            {format.facts(hasSiblings && child.name, news)}
          </AppText>
          <AppButton kind="text" title={t('care.undo')} style={styles.undo} onPress={undo} />
          {!event.timingSince && (
            <RoundButton
              kind="bare"
              tone="muted"
              icon="close"
              label={t('care.hideStrip')}
              onPress={onClose}
            />
          )}
        </View>
        {event.type === 'feed' && <FeedChoices feed={event} />}
        {event.type === 'diaper' && (
          <KindChoices event={event} name="diaperKind" kinds={DIAPER_KINDS} />
        )}
        <CorrectionChoices event={event} isWake={isWake} />
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { flexShrink: 1, padding: 0 },
  rows: { padding: SPACE.sm, paddingTop: 2, gap: SPACE.xs + 2 },
  heading: {
    flexDirection: 'row',

    alignItems: 'center',
    marginLeft: SPACE.xs,
    marginBottom: -SPACE.xs,
  },
  news: { flex: 1, marginLeft: SPACE.sm },
  undo: { minHeight: TARGET.least, paddingHorizontal: SPACE.sm },
});
