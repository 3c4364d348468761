import { LOCALES, SYMPTOMS, findVisits, indexVisits, newestVisitsFirst } from '@hibinoki/domain';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClinics } from './useClinics.js';
import { useFamily } from './useFamily.js';
import { useRecords } from './useRecords.js';

/** The open child's visits, newest first. */
export const useVisits = () =>
  useRecords({ type: 'visit', parentId: useFamily().child.id }, { select: newestVisitsFirst });

/** Those that pass `{ words, symptom, clinicId }`. A symptom is found by its name in either language. */
export function useFoundVisits(visits, filter) {
  const { t } = useTranslation();
  const { clinicOf } = useClinics();
  const settled = useDeferredValue(filter);

  const index = useMemo(() => {
    const inEachLanguage = (code) =>
      LOCALES.map((lng) => t(`records.visit.values.symptomCodes.${code}`, { lng }));
    const names = new Map(SYMPTOMS.map((code) => [code, inEachLanguage(code)]));
    return indexVisits(visits, ({ symptomCodes, clinicId }) => [
      ...symptomCodes.flatMap((code) => names.get(code)),
      clinicOf(clinicId)?.name,
    ]);
  }, [visits, clinicOf, t]);
  return useMemo(() => findVisits(index, settled), [index, settled]);
}
