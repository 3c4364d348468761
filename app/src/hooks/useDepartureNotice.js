import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from './useServices.js';

/** Says why a family has gone from the screen: it was left or deleted, or the owner removed us. */
export function useDepartureNotice(families) {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const known = useRef(families);

  useEffect(() => {
    const left = known.current.find(({ id }) => !families.some((family) => family.id === id));
    known.current = families;
    if (left) notify(t('family.departed', { name: left.name }));
  }, [families, notify, t]);
}
