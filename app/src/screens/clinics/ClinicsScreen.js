import { useTranslation } from 'react-i18next';
import {
  CardList,
  EmptyState,
  QueryState,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { CLINIC_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';
import { ClinicRow } from './ClinicRow.js';
import { FamilyCards } from './FamilyCards.js';
import { HelpLinesCard } from './HelpLinesCard.js';

export const ClinicsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { query } = useClinics();
  const add = () => navigation.navigate('ClinicEditor');

  return (
    <ScreenFrame
      title={t('clinics.title')}
      action={<RoundButton kind="filled" icon="plus" label={t('clinics.add')} onPress={add} />}
    >
      <ScreenScroll>
        <QueryState query={query}>
          {(clinics) =>
            clinics.length > 0 ? (
              <CardList>
                {clinics.map((clinic) => (
                  <ClinicRow key={clinic.id} clinic={clinic} />
                ))}
              </CardList>
            ) : (
              <EmptyState
                {...CLINIC_LOOK}
                title={t('clinics.empty')}
                hint={t('clinics.emptyHint')}
                action={{ title: t('clinics.addFirst'), onPress: add }}
              />
            )
          }
        </QueryState>
        <HelpLinesCard />
        <FamilyCards />
      </ScreenScroll>
    </ScreenFrame>
  );
};
