import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';

export const StepHeading = ({ step, steps, question }) => {
  const { t } = useTranslation();
  const progress = t('family.step', { step, steps });
  return (
    <View style={styles.heading}>
      <View style={styles.track}>
        <ProgressBar
          aria-label={progress}
          progress={step / steps}
          style={{ backgroundColor: useColors().card }}
        />
      </View>
      <AppText variant="chip" tone="muted">
        {progress}
      </AppText>
      <AppText variant="title" role="heading" aria-level={2}>
        {question}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { padding: SPACE.xs, gap: SPACE.sm },
  track: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
