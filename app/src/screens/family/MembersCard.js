import { RELATIONS } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Row } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { InviteRowWithCode } from './InviteRow.js';
import { MemberDialog } from './MemberDialog.js';

const LOOKS = {
  owner: { icon: 'account-key', tone: 'violet' },
  member: { icon: 'account', tone: 'blue' },
};

export const MembersCard = () => {
  const { t } = useTranslation();
  const { family, isOwner, userId: ownId } = useFamily();
  const format = useFormat();
  const [chosenId, choose] = useState(null);
  const chosen = family.members.find(({ id }) => id === chosenId);

  return (
    <>
      <CardList title={t('family.members')}>
        {family.members.map(({ id, userId, displayName, role, relation }) => (
          <Row
            key={id}
            testID="member"
            {...LOOKS[role]}
            title={userId === ownId ? t('family.you', { name: displayName }) : displayName}
            detail={format.facts(
              t(`family.roles.${role}`),
              RELATIONS.includes(relation) ? t(`family.relations.${relation}`) : relation,
            )}
            onPress={isOwner && userId !== ownId ? () => choose(id) : undefined}
          />
        ))}
        {isOwner && <InviteRowWithCode />}
      </CardList>
      {chosen && <MemberDialog member={chosen} onDismiss={() => choose(null)} />}
    </>
  );
};
