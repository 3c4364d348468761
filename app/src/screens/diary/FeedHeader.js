import { takesPrompts } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, CardList, Choice, ChoiceGroup, Row } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useYearAgoEntries } from '../../hooks/useDiary.js';
import { useDraftValues } from '../../hooks/useDraftEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useUnseen } from '../../hooks/useUnseen.js';
import { EntryRow, Excerpt } from './EntryRow.js';

/** What stands above the entries: the filter, a waiting draft, and this day last year. */
export const FeedHeader = ({ view: { childId, month, isNewOnly }, onView, onWrite }) => {
  const { t } = useTranslation();
  const { family } = useFamily();
  const { unseen, entryIds, markSeen } = useUnseen();
  const attempt = useAttempt();
  const draft = useDraftValues('entry', family.id);
  const prompted = family.children.filter(takesPrompts).map(({ id }) => id);
  const yearAgo = useYearAgoEntries(childId).filter((entry) => prompted.includes(entry.childId));
  const siblings = family.children.length > 1 ? family.children : [];
  const offersNew = isNewOnly || entryIds.length > 0;

  return (
    <>
      {(siblings.length > 0 || offersNew || childId) && (
        <ChoiceGroup label={t('diary.filter')}>
          <Choice
            title={t('diary.all')}
            isChosen={!childId && !isNewOnly}
            onPress={() => onView({})}
          />
          {siblings.map(({ id, name }) => (
            <Choice
              key={id}
              title={name}
              isChosen={id === childId}
              onPress={() => onView({ childId: id })}
            />
          ))}
          {offersNew && (
            <Choice
              title={t('diary.newCount', { count: entryIds.length })}
              isChosen={isNewOnly}
              onPress={() => onView({ isNewOnly: true })}
            />
          )}
        </ChoiceGroup>
      )}
      {isNewOnly && unseen.length > 0 && (
        <AppButton
          kind="card"
          icon="check-all"
          title={t('diary.markAllSeen')}
          onPress={() => attempt(() => markSeen(unseen))}
        />
      )}
      {draft && (
        <CardList>
          <Row icon="pencil-outline" tone="amber" title={t('drafts.resume')} onPress={onWrite}>
            <Excerpt {...draft} />
          </Row>
        </CardList>
      )}
      {yearAgo.length > 0 && !month && !isNewOnly && (
        <CardList title={t('diary.yearAgo')}>
          {yearAgo.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </CardList>
      )}
    </>
  );
};
