import { VACCINE_ADVICE, vaccineOf, vaccineSheetOf, vaccineWords } from '@hibinoki/domain';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Choice, ChoiceGroup, Pill } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { Passage } from '../health/Passage.js';
import { useVaccineStanding } from './useVaccineStanding.js';

const TOPICS = [
  'schedule',
  'reactions',
  'seeDoctor',
  'emergency',
  'beforehand',
  'notToday',
  'afterwards',
];
const URGENT = ['seeDoctor', 'emergency'];

const siteOf = (address) => new URL(address).hostname.replace(/^www\./, '');

export const VaccineFacts = ({ code }) => {
  const { t, i18n } = useTranslation();
  const { basis, asOf, isReviewed, review } = useVaccineStanding();
  const attempt = useAttempt();
  const { language } = i18n;
  const { nameJa, category, kind } = vaccineOf(code);
  const sheet = vaccineSheetOf(code);
  // The general advice is about a child, so the mother's own vaccine goes without it.
  const advice = vaccineOf(code).daysBeforeDueDate ? { sources: [] } : VACCINE_ADVICE;

  return (
    <>
      {language !== 'ja' && (
        <AppText selectable>{t('vaccines.sheet.onForms', { name: nameJa })}</AppText>
      )}
      <View style={styles.pills}>
        <Pill
          tone={category === 'routine' ? 'green' : 'violet'}
          text={t(`vaccines.categories.${category}`)}
        />
        {kind && <Pill text={t(`vaccines.kinds.${kind}`)} />}
      </View>
      <Banner tone={isReviewed ? 'green' : 'amber'} icon="stethoscope" text={review} />
      <Passage
        title={t('vaccines.sheet.prevents')}
        texts={[vaccineWords(code, 'text', language)]}
      />
      {TOPICS.map((topic) => (
        <Passage
          key={topic}
          title={t(`vaccines.sheet.${topic}`)}
          tone={URGENT.includes(topic) ? 'red' : 'blue'}
          texts={[sheet[topic]?.[language], advice[topic]?.[language]]}
        />
      ))}
      <Passage title={t('vaccines.sheet.relief')} texts={[advice.relief?.[category][language]]} />
      <Passage title={t('vaccines.sheet.sources')} texts={[asOf, basis]} />
      <ChoiceGroup role="group" label={t('vaccines.sheet.sources')}>
        {[...sheet.sources, ...advice.sources].map((address) => (
          <Choice
            key={address}
            role="button"
            icon="open-in-new"
            title={siteOf(address)}
            onPress={() => attempt(() => openURL(address))}
          />
        ))}
      </ChoiceGroup>
      <AppText bold>{t('vaccines.sheet.askAnyTime')}</AppText>
    </>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
