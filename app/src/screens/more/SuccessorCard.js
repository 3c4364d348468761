import { NO_SUCCESSOR, isOwner } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ChoiceField } from '../../components/index.js';

/** Asks an owner who is deleting their account what becomes of one family. */
export const SuccessorCard = ({ name, family }) => {
  const { t } = useTranslation();
  const isEnding = useWatch({ name }) === NO_SUCCESSOR;
  const successors = family.members
    .filter(({ userId }) => !isOwner({ family, userId }))
    .map(({ userId, displayName }) => ({
      value: userId,
      title: t('account.deletion.handTo', { name: displayName }),
    }));

  return (
    <Card title={family.name}>
      <ChoiceField
        name={name}
        label={t('account.deletion.successor')}
        options={[...successors, { value: NO_SUCCESSOR, title: t('family.deletion.title') }]}
      />
      {isEnding && <Banner tone="red" icon="alert-outline" text={t('family.deletion.what')} />}
    </Card>
  );
};
