import { DOCTOR_SPANS, LOCALES } from '@hibinoki/domain';
import { useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { ButtonRow, QueryState, ScreenFrame, Segments } from '../../components/index.js';
import { useDoctorPage } from '../../hooks/useDoctorPage.js';
import { useFamily } from '../../hooks/useFamily.js';
import { DoctorCards } from './DoctorCards.js';

const Page = ({ onLanguage }) => {
  const { t, i18n } = useTranslation();
  const [span, setSpan] = useState(DOCTOR_SPANS[0]);
  const query = useDoctorPage(span);

  const switches = (
    <ButtonRow>
      <Segments
        label={t('care.span')}
        options={DOCTOR_SPANS.map((days) => ({ value: days, title: t('doctor.span', { days }) }))}
        value={span}
        onChange={setSpan}
      />
      <Segments
        label={t('doctor.language')}
        options={LOCALES.map((value) => ({
          value,
          title: t('doctor.languageName', { lng: value }),
        }))}
        value={i18n.language}
        onChange={onLanguage}
      />
    </ButtonRow>
  );

  return (
    <ScreenFrame title={t('doctor.title')}>
      <QueryState query={query}>
        {(page) => <DoctorCards page={page} header={switches} />}
      </QueryState>
    </ScreenFrame>
  );
};

/** It has a language of its own, so that a doctor can read it while the app stays as it is. */
export const DoctorScreen = () => {
  const { i18n } = useTranslation();
  const childId = useFamily().child.id;
  const [chosen, choose] = useState(null);
  const lng = chosen ?? i18n.language;
  const ownI18n = useMemo(() => i18n.cloneInstance({ lng }), [i18n, lng]);

  return (
    <I18nextProvider i18n={ownI18n}>
      <Page key={childId} onLanguage={choose} />
    </I18nextProvider>
  );
};
