import { useTranslation } from 'react-i18next';

/** `words(name, codes?)`: the name, label and options of one field of a record type. */
export function useFieldWords(type) {
  const { t } = useTranslation();
  return (name, codes) => ({
    name,
    label: t(`records.${type}.fields.${name}`),
    ...(codes && {
      options: codes.map((value) => ({
        value,
        title: t(`records.${type}.values.${name}.${value}`),
      })),
    }),
  });
}
