import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame, ScreenScroll } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { VaccinationsTile } from '../vaccines/index.js';

/** The hub. Each feature gives one component that draws a HealthTile. */
export const HealthScreen = () => {
  const { t } = useTranslation();
  return (
    <ScreenFrame isRoot title={t('tabs.Health')}>
      <ScreenScroll>
        <View style={styles.tiles}>
          <VaccinationsTile />
        </View>
      </ScreenScroll>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
});
