import { TOOTH_STATES } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../hooks/useFamily.js';
import { MouthDiagram } from './MouthDiagram.js';
import { ToothShape } from './ToothShape.js';

export const MouthCard = ({ teeth, counts }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childId = useFamily().child.id;

  return (
    <Card>
      <AppText variant="detail" tone="muted" centered>
        {t('teeth.how')}
      </AppText>
      <View style={styles.diagram}>
        <MouthDiagram
          teeth={teeth}
          count={counts.erupted}
          onPick={(position) => navigation.navigate('ToothEditor', { childId, position })}
        />
      </View>
      <View style={styles.legend}>
        {TOOTH_STATES.map((state) => (
          <View key={state} accessible style={styles.entry}>
            <View aria-hidden>
              <ToothShape letter="A" state={state} size={28} />
            </View>
            <AppText variant="detail" style={styles.meaning}>
              {t(`teeth.states.${state}`)}
            </AppText>
            <AppText variant="detail" bold>
              {t('teeth.number', { number: counts[state] })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  // It takes some of the card's padding, so that each tooth is a full target on a narrow phone.
  diagram: { alignItems: 'center', marginHorizontal: -SPACE.sm },
  legend: { gap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  meaning: { flex: 1 },
});
