import { field, photosIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../constants/theme.js';
import { useToday } from '../hooks/useClock.js';
import { useFormat } from '../hooks/useFormat.js';
import { useRecord } from '../hooks/useRecords.js';
import { AppText } from './AppText.js';
import { Photo } from './photos/Photo.js';

const isEmpty = (value) => value == null || value.length === 0;

/**
 * Any record's fields in words that can be copied: a write that was refused, or values that an
 * edit replaced. A field shows if `records.<type>.fields` names it; `.values` words its codes.
 */
export const FieldValues = ({ type, values, showsEmpty }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const clinic = useRecord('clinic', values.clinicId, { enabled: Boolean(values.clinicId) }).data;
  const photos = photosIn(type, values);
  const labelKey = (name) => `records.${type}.fields.${name}`;

  const inWords = (name, value) => {
    const codes = `records.${type}.values.${name}`;
    if (isEmpty(value)) return t('common.none');
    if (name === 'clinicId') return clinic === null ? t('common.gone') : clinic?.name;
    const count = photos.filter((photo) => photo.name === name).length;
    if (count > 0) return t('photos.count', { count });
    if (Array.isArray(value)) return format.facts(...value.map((one) => inWords(name, one)));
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
      <View style={styles.photos}>
        {photos.map(({ key, purpose }) => (
          <Photo key={key} isTiny photoKey={key} purpose={purpose} style={styles.photo} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  photo: {
    width: TARGET.care,
    height: TARGET.care,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
});
