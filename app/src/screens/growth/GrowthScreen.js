import { isAwaited } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ChildLine,
  EmptyState,
  QueryState,
  RoundButton,
  ScreenFrame,
  ScreenRows,
} from '../../components/index.js';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useGrowthHistory } from '../../hooks/useGrowthHistory.js';
import { GrowthCard } from './GrowthCard.js';
import { MeasurementRow } from './MeasurementRow.js';

export const GrowthScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const isBorn = Boolean(child.birthDate);
  const query = useGrowthHistory();
  const history = query.data ?? [];
  const add = () => navigation.navigate('MeasurementEditor');
  const empty = isAwaited(child)
    ? { title: t('growth.beforeBirth'), hint: t('growth.beforeBirthHint') }
    : {
        title: t('growth.empty'),
        hint: isBorn && t('growth.emptyHint'),
        action: isBorn && { title: t('growth.addFirst'), onPress: add },
      };

  return (
    <ScreenFrame
      title={t('growth.title')}
      action={
        isBorn && <RoundButton kind="filled" icon="plus" label={t('growth.add')} onPress={add} />
      }
    >
      <ScreenRows
        data={history}
        ListHeaderComponent={
          <>
            <ChildLine />
            {isBorn && history.length > 0 && <GrowthCard history={history} />}
          </>
        }
        ListEmptyComponent={
          <QueryState query={query}>{() => <EmptyState {...GROWTH_LOOK} {...empty} />}</QueryState>
        }
        renderRow={(measurement) => <MeasurementRow measurement={measurement} />}
      />
    </ScreenFrame>
  );
};
