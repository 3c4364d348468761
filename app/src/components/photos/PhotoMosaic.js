import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { Pill } from '../Pill.js';
import { Touchable } from '../Touchable.js';
import { Photo } from './Photo.js';

const LEADING = 3;

// How the photos after the leading three fill their rows, by how many there are.
const ROWS_AFTER = [[], [1], [2], [3], [2, 2], [2, 3], [3, 3], [2, 3, 2]];

/**
 * One large photo beside two small, then the rest in rows; each opens the viewer. A mosaic that
 * `isPreview` shows the first three and a count, and leaves the tap to the card that holds it.
 */
export const PhotoMosaic = ({ keys, purpose, isPreview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (keys.length === 0) return null;

  const tile = (key, size) => {
    const at = keys.indexOf(key);
    const photo = <Photo key={key} photoKey={key} {...{ purpose, size }} style={styles.fill} />;
    if (isPreview) return photo;
    return (
      <Touchable
        key={key}
        label={t('photos.numbered', { number: at + 1, total: keys.length })}
        style={styles.fill}
        onPress={() => navigation.navigate('PhotoViewer', { keys, purpose, at })}
      >
        {photo}
      </Touchable>
    );
  };
  const [first, ...beside] = keys.slice(0, LEADING);
  const rest = keys.slice(LEADING);
  const rows = isPreview ? [] : ROWS_AFTER[rest.length].map((length) => rest.splice(0, length));

  return (
    <View style={styles.mosaic}>
      <View style={[styles.row, beside.length === 0 ? styles.single : styles.leading]}>
        <View style={beside.length === 2 ? styles.large : styles.fill}>
          {tile(first, 'screen')}
        </View>
        {beside.length > 0 && <View style={styles.beside}>{beside.map((key) => tile(key))}</View>}
      </View>
      {rows.map((row) => (
        <View key={row[0]} style={[styles.row, { aspectRatio: Math.max(2, row.length) }]}>
          {row.map((key) => tile(key, row.length === 1 ? 'screen' : 'thumb'))}
        </View>
      ))}
      {rest.length > 0 && (
        <View style={styles.count}>
          <Pill
            tone="muted"
            icon="image-multiple-outline"
            text={t('photos.count', { count: keys.length })}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mosaic: { borderRadius: RADIUS.tile, overflow: 'hidden', gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.xs },
  // Square, so that neither a portrait nor a landscape loses much.
  single: { aspectRatio: 1 },
  leading: { aspectRatio: 8 / 5 },
  fill: { flex: 1 },
  large: { flex: 2 },
  beside: { flex: 1, gap: SPACE.xs },
  count: { position: 'absolute', left: SPACE.sm, bottom: SPACE.sm },
});
