import { isAwaited } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  ChildLine,
  EmptyState,
  QueryState,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { TEETH_LOOK } from '../../constants/handbook.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useMouth } from '../../hooks/useMouth.js';
import { MouthCard } from './MouthCard.js';
import { ToothRow } from './ToothRow.js';

const Mouth = ({ teeth, counts, days }) => (
  <>
    <MouthCard teeth={teeth} counts={counts} />
    {days.length > 0 && (
      <CardList>
        {days.map((day) => (
          <ToothRow key={day.tooth.id + day.date} {...day} />
        ))}
      </CardList>
    )}
  </>
);

export const TeethScreen = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const query = useMouth();
  return (
    <ScreenFrame title={t('teeth.title')}>
      <ScreenScroll>
        <ChildLine />
        {isAwaited(child) ? (
          <EmptyState
            {...TEETH_LOOK}
            title={t('teeth.beforeBirth')}
            hint={t('teeth.beforeBirthHint')}
          />
        ) : (
          <QueryState query={query}>{(mouth) => <Mouth {...mouth} />}</QueryState>
        )}
      </ScreenScroll>
    </ScreenFrame>
  );
};
