import { SPANS, isAwaited } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  QueryState,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  Segments,
} from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { SPACE } from '../../../constants/theme.js';
import { useCareEvents } from '../../../hooks/useCareEvents.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useSiblings } from '../useSiblings.js';
import { LogList } from './LogList.js';
import { useLogPeriod } from './useLogPeriod.js';

const BeforeBirth = () => {
  const { t } = useTranslation();
  return (
    <ScreenFrame isRoot title={t('tabs.Log')}>
      <ScreenScroll>
        <EmptyState
          {...CARE_LOOK.feed}
          title={t('care.beforeBirth')}
          hint={t('care.beforeBirthHint')}
        />
      </ScreenScroll>
    </ScreenFrame>
  );
};

const Log = ({ navigation }) => {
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

export const LogScreen = (props) =>
  isAwaited(useFamily().child) ? <BeforeBirth /> : <Log {...props} />;

const styles = StyleSheet.create({
  spans: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
