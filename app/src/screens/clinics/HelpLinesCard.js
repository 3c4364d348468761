import { HELP_LINES } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/index.js';
import { CallRow } from './CallRow.js';

const LOOKS = {
  advice: { icon: 'phone-in-talk', tone: 'blue' },
  ambulance: { icon: 'ambulance', tone: 'red' },
};

export const HelpLinesCard = () => {
  const { t } = useTranslation();
  return (
    <CardList>
      {Object.entries(HELP_LINES).map(([line, phone]) => (
        <CallRow
          key={line}
          {...LOOKS[line]}
          phone={phone}
          title={t(`clinics.helpLines.${line}.title`, { phone })}
          detail={t(`clinics.helpLines.${line}.detail`)}
        />
      ))}
    </CardList>
  );
};
