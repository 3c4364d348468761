import { SPANS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryState, RoundButton, ScreenFrame, Segments } from '../../../components/index.js';
import { SPACE } from '../../../constants/theme.js';
import { useCareEvents } from '../../../hooks/useCareEvents.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useSiblings } from '../useSiblings.js';
import { LogList } from './LogList.js';
import { useLogPeriod } from './useLogPeriod.js';

export const LogScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { name } = useFamily().child;
  const hasSiblings = useSiblings().length > 0;
  const period = useLogPeriod();
  const query = useCareEvents(period.range);
  const add = () =>
    navigation.navigate('CareEditor', period.isCurrent ? {} : { date: period.range.to });

  return (
    <ScreenFrame
      isRoot
      title={hasSiblings ? t('care.logOf', { name }) : t('tabs.Log')}
      action={<RoundButton kind="filled" icon="plus" label={t('care.add')} onPress={add} />}
    >
      <View style={styles.spans}>
        <Segments
          label={t('care.span')}
          options={SPANS.map((value) => ({ value, title: t(`care.spans.${value}`) }))}
          value={period.range.span}
          onChange={period.setSpan}
        />
      </View>
      <QueryState query={query}>
        {(care) => <LogList key={care.range.span} care={care} period={period} onAdd={add} />}
      </QueryState>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  spans: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
