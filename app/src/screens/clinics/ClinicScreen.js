import { useTranslation } from 'react-i18next';
import { AppText, Card, CardList, Icon, Row } from '../../components/index.js';
import { CLINIC_LOOK } from '../../constants/health.js';
import { RecordScreen } from '../health/RecordScreen.js';
import { CallRow } from './CallRow.js';
import { CardImage } from './CardImage.js';
import { FamilyCards } from './FamilyCards.js';
import { HelpLinesCard } from './HelpLinesCard.js';

/** The card of the clinic `{ id }`. */
export const ClinicScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const insuranceCard = t('records.clinic.fields.insuranceCardKey');
  const toAdd = (title) => ({
    title,
    tone: 'muted',
    end: <Icon name="plus" tone="blue" />,
    onPress: () => navigation.navigate('ClinicEditor', params),
  });

  return (
    <RecordScreen type="clinic" id={params.id} editor="ClinicEditor" editLabel={t('clinics.edit')}>
      {({ name, phone, hoursText, insuranceCardKey }) => (
        <>
          <CardList>
            <Row
              {...CLINIC_LOOK}
              title={
                <AppText variant="title" maxFontSizeMultiplier={1.6}>
                  {name}
                </AppText>
              }
            />
            {phone ? (
              <CallRow phone={phone} title={phone} detail={t('clinics.tapToCall')} />
            ) : (
              <Row icon="phone" {...toAdd(t('clinics.addPhone'))} />
            )}
            {hoursText ? (
              <Row icon="clock-outline" tone="teal" title={t('records.clinic.fields.hoursText')}>
                <AppText selectable>{hoursText.trimEnd()}</AppText>
              </Row>
            ) : (
              <Row icon="clock-outline" {...toAdd(t('clinics.addHours'))} />
            )}
          </CardList>
          {insuranceCardKey && (
            <Card title={insuranceCard}>
              <CardImage photoKey={insuranceCardKey} title={insuranceCard} />
            </Card>
          )}
          <FamilyCards />
          <HelpLinesCard />
        </>
      )}
    </RecordScreen>
  );
};
