import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconDisc, Pill, Touchable } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';

/**
 * Half a row of the hub, or a whole one when its words need the room. It opens `screen`. `pill`
 * is a Pill's props: leave it out while loading, and give null when there is nothing to count.
 */
export const HealthTile = ({ icon, tone, title, pill, screen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable shrinks style={styles.place} onPress={() => navigation.navigate(screen)}>
      <Card style={styles.tile}>
        <IconDisc name={icon} tone={tone} size={56} />
        <AppText bold centered>
          {title}
        </AppText>
        {pill !== undefined && <Pill tone={tone} text={t('health.noneYet')} {...pill} />}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  place: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: SPACE.md / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 154,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    gap: SPACE.sm,
  },
});
