import { field } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../hooks/useClock.js';
import { useFormat } from '../hooks/useFormat.js';
import { AppText } from './AppText.js';

const isEmpty = (value) => value == null || value.length === 0;

/**
 * Any record's fields in words that can be copied: a write that was refused, or values that an
 * edit replaced. A field shows if `records.<type>.fields` names it; `.values` words its codes.
 */
export const FieldValues = ({ type, values, showsEmpty }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const labelKey = (name) => `records.${type}.fields.${name}`;

  const inWords = (name, value) => {
    const codes = `records.${type}.values.${name}`;
    if (isEmpty(value)) return t('common.none');
    if (Array.isArray(value)) {
      return i18n.exists(codes)
        ? format.facts(...value.map((one) => inWords(name, one)))
        : value.length;
    }
    if (i18n.exists(codes)) return t([`${codes}.${value}`, 'common.other']);
    if (field.instant.safeParse(value).success) return format.moment(value, today);
    return field.date.safeParse(value).success ? format.dateSeenFrom(value, today) : value;
  };

  return (
    <View>
      {Object.entries(values)
        .filter(([name, value]) => i18n.exists(labelKey(name)) && (showsEmpty || !isEmpty(value)))
        .map(([name, value]) => (
          <AppText key={name} variant="detail" selectable>
            {t('common.labelled', { label: t(labelKey(name)), value: inWords(name, value) })}
          </AppText>
        ))}
    </View>
  );
};
