import { pregnancyVaccine, vaccineWords } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, Row } from '../../components/index.js';
import { VACCINE_LOOK } from '../../constants/health.js';
import { InfoButton } from './InfoButton.js';
import { useVaccineWords } from './useVaccineWords.js';

export const BeforeBirth = ({ dueDate }) => {
  const { t, i18n } = useTranslation();
  const words = useVaccineWords();
  const { vaccineCode, from, to } = pregnancyVaccine(dueDate);
  return (
    <>
      <CardList title={t('vaccines.beforeBirth.forMother')}>
        <Row
          icon="human-pregnant"
          tone="rose"
          title={vaccineWords(vaccineCode, 'name', i18n.language)}
          detail={words.day(from) + t('time.until') + words.day(to)}
          end={<InfoButton code={vaccineCode} />}
        />
      </CardList>
      <EmptyState
        {...VACCINE_LOOK}
        title={t('vaccines.beforeBirth.title')}
        hint={t('vaccines.beforeBirth.hint')}
      />
    </>
  );
};
