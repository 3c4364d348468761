import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  ChildLine,
  EmptyState,
  QueryState,
  RoundButton,
  Row,
  ScreenFrame,
  ScreenRows,
} from '../../components/index.js';
import { VISIT_LOOK } from '../../constants/health.js';
import { useDraftValues } from '../../hooks/useDraftEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFoundVisits, useVisits } from '../../hooks/useVisits.js';
import { NO_FILTER, VisitFilters } from './VisitFilters.js';
import { VisitRow } from './VisitRow.js';

const VisitList = ({ childId, visits, onAdd }) => {
  const { t } = useTranslation();
  const draft = useDraftValues('visit', childId);
  const [filter, setFilter] = useState(NO_FILTER);
  const found = useFoundVisits(visits, filter);
  const hasAny = visits.length > 0;

  const noneYet = {
    title: t('visits.empty'),
    hint: t('visits.emptyHint'),
    action: { title: t('visits.addFirst'), onPress: onAdd },
  };
  const noneFound = {
    icon: 'magnify',
    title: t('visits.notFound'),
    hint: t('visits.notFoundHint'),
    action: { kind: 'tinted', title: t('visits.showAll'), onPress: () => setFilter(NO_FILTER) },
  };

  return (
    <ScreenRows
      data={found}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          <ChildLine />
          {draft && (
            <CardList>
              <Row icon="pencil-outline" tone="amber" title={t('drafts.resume')} onPress={onAdd} />
            </CardList>
          )}
          {hasAny && <VisitFilters {...{ visits, filter }} onChange={setFilter} />}
        </>
      }
      ListEmptyComponent={<EmptyState {...VISIT_LOOK} {...(hasAny ? noneFound : noneYet)} />}
      renderRow={(visit) => <VisitRow visit={visit} />}
    />
  );
};

export const VisitsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const childId = useFamily().child.id;
  const query = useVisits();
  const add = () => navigation.navigate('VisitEditor');

  return (
    <ScreenFrame
      title={t('visits.title')}
      action={<RoundButton kind="filled" icon="plus" label={t('visits.add')} onPress={add} />}
    >
      <QueryState query={query}>
        {(visits) => <VisitList key={childId} {...{ childId, visits }} onAdd={add} />}
      </QueryState>
    </ScreenFrame>
  );
};
