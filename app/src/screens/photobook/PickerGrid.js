import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ScreenList } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { PickerTile } from './PickerTile.js';

const COLUMNS = [0, 1, 2];

const monthOf = (photo) => photo?.date.slice(0, 7);

function inRows(photos) {
  const rows = [];
  photos.forEach((photo, at) => {
    const opensMonth = monthOf(photo) !== monthOf(photos[at - 1]);
    if (opensMonth || rows.at(-1).photos.length === COLUMNS.length) {
      rows.push({ key: photo.key, opensMonth, photos: [] });
    }
    rows.at(-1).photos.push(photo);
  });
  return rows;
}

/** Dated photos as a virtual grid, under a heading for each month. */
export const PickerGrid = ({ photos, pickedKeys, onTap, onEndReached }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = useMemo(() => inRows(photos), [photos]);

  // One unchanging handler, so that a tap redraws only the tiles whose number has changed.
  const latestOnTap = useRef(onTap);
  useEffect(() => {
    latestOnTap.current = onTap;
  });
  const tap = useCallback((photo) => latestOnTap.current(photo), []);

  const renderTile = (photo) => (
    <PickerTile photo={photo} number={pickedKeys.indexOf(photo.key) + 1} onTap={tap} />
  );

  const renderRow = ({ item: row }) => (
    <>
      {row.opensMonth && (
        <AppText bold role="heading" aria-level={2} style={styles.month}>
          {format.date(row.photos[0].date, 'wholeMonth')}
        </AppText>
      )}
      <View style={styles.row}>
        {COLUMNS.map((column) => (
          <View key={column} style={styles.cell}>
            {row.photos[column] && renderTile(row.photos[column])}
          </View>
        ))}
      </View>
    </>
  );

  return (
    <ScreenList
      data={rows}
      initialNumToRender={6}
      windowSize={5}
      renderItem={renderRow}
      ListHeaderComponent={
        <AppText variant="detail" tone="muted">
          {t('photobook.howToPick')}
        </AppText>
      }
      ListHeaderComponentStyle={null}
      onEndReached={onEndReached}
    />
  );
};

const styles = StyleSheet.create({
  month: { marginTop: SPACE.md, marginBottom: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.xs, marginBottom: SPACE.xs },
  cell: { flex: 1 },
});
