import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/createFormat.js';
import { useFamily } from './useFamily.js';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { timeZone } = useFamily();
  const { language } = i18n;
  return useMemo(() => createFormat({ t, language, timeZone }), [t, language, timeZone]);
}
