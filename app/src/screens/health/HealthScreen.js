import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildLine, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../hooks/useFamily.js';
import { ClinicsTile, HelpLinesCard } from '../clinics/index.js';
import { DoctorLink } from '../doctor/index.js';
import { GrowthTile } from '../growth/index.js';
import { HandbookTile } from '../handbook/index.js';
import { TeethTile } from '../teeth/index.js';
import { VaccinationsTile } from '../vaccines/index.js';
import { VisitsTile } from '../visits/index.js';

/** The hub. Each feature gives one component that draws a HealthTile. */
export const HealthScreen = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  return (
    <ScreenFrame isRoot title={t('tabs.Health')}>
      <ScreenScroll>
        <ChildLine />
        {child.birthDate && <DoctorLink />}
        <View style={styles.tiles}>
          <VaccinationsTile />
          <VisitsTile />
          <ClinicsTile />
          <HandbookTile />
          <GrowthTile />
          <TeethTile />
        </View>
        <HelpLinesCard />
      </ScreenScroll>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
});
