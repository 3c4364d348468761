import { BLANK_CARDS, childCardsInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ChildLine } from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { HealthProfileEditor } from '../health/HealthProfileEditor.js';
import { CardField } from './CardField.js';

/** Edits the cards of the child `{ id }`. */
export const ChildCardsScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const field = useFieldWords('healthProfile');
  return (
    <HealthProfileEditor
      title={t('clinics.editCards')}
      childId={params.id}
      part="cards"
      schema={childCardsInput}
      blank={BLANK_CARDS}
    >
      <ChildLine childId={params.id} />
      <Banner icon="shield-lock-outline" text={t('clinics.cardAdvice')} />
      {Object.keys(BLANK_CARDS).map((name) => (
        <Card key={name}>
          <CardField {...field(name)} />
        </Card>
      ))}
    </HealthProfileEditor>
  );
};
