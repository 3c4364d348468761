import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/index.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../hooks/useColors.js';
import { useFormat } from '../../hooks/useFormat.js';
import { Page } from './Spread.js';

const MARK_SIDE = 30;

/** A diary photo with its page `number`, which is 0 until it is picked. */
export const PickerTile = memo(function PickerTile({ photo, number, onTap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { blue, card, scrim } = useColors();
  const isChosen = number > 0;
  const label = format.facts(
    t('photobook.photoFrom', { date: format.date(photo.date, 'dayWithYear') }),
    isChosen && t('photobook.page', { number }),
    photo.fault && t('photobook.tooSmall'),
  );

  return (
    <Touchable
      shrinks
      role="checkbox"
      aria-checked={isChosen}
      label={label}
      onPress={() => onTap(photo)}
    >
      <Page photoKey={photo.key} isChosen={isChosen}>
        {photo.fault && (
          <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: scrim }]}>
            <AppText
              variant="chip"
              bold
              centered
              maxFontSizeMultiplier={1.3}
              style={[styles.reason, { backgroundColor: card }]}
            >
              {t('photobook.tooSmall')}
            </AppText>
          </View>
        )}
        {isChosen && (
          <View style={[styles.mark, { backgroundColor: blue, borderColor: card }]}>
            <AppText variant="detail" bold tone="onFill" maxFontSizeMultiplier={1.5}>
              {number}
            </AppText>
          </View>
        )}
      </Page>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  veil: { justifyContent: 'flex-end' },
  reason: { padding: SPACE.xs },
  mark: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    minWidth: MARK_SIDE,
    height: MARK_SIDE,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
