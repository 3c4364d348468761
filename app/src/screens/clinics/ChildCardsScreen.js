import { BLANK_CARDS, childCardsInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Card } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { HealthProfileEditor } from '../health/HealthProfileEditor.js';
import { CardField } from './CardField.js';

/** Edits the cards of the child `{ id }`. */
export const ChildCardsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const child = useFamily().family.children.find(({ id }) => id === params.id);
  return (
    <HealthProfileEditor
      title={t('clinics.cardsOf', { name: child?.name })}
      childId={params.id}
      part="cards"
      schema={childCardsInput}
      blank={BLANK_CARDS}
    >
      <Banner icon="shield-lock-outline" text={t('clinics.cardAdvice')} />
      {Object.keys(BLANK_CARDS).map((name) => (
        <Card key={name}>
          <CardField name={name} />
        </Card>
      ))}
    </HealthProfileEditor>
  );
};
