import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { useIsOnline } from '../../hooks/useAccount.js';
import { useColors } from '../../hooks/useColors.js';
import { usePhoto } from '../../hooks/usePhoto.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';
import { Pill } from '../Pill.js';

const Placeholder = ({ icon, text }) => (
  <View style={styles.placeholder}>
    <Icon name={icon} tone="muted" />
    {text && (
      <AppText variant="chip" tone="muted" centered maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    )}
  </View>
);

/**
 * One photo, from this phone or the server, or what stands in for it until it arrives. `size` is
 * 'thumb' or 'screen'. One that `isTiny` has no room for words.
 */
export const Photo = ({ photoKey, purpose, size = 'thumb', fit = 'cover', isTiny, style }) => {
  const { t } = useTranslation();
  const backgroundColor = useColors().well;
  const { source, progress, hasFailed } = usePhoto(photoKey, { purpose, size });
  // A load that failed is tried again once the connection or the source has changed.
  const attempt = `${useIsOnline()} ${source?.uri}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  const isUnavailable = failedAttempt === attempt;

  return (
    <View testID="photo" style={[styles.frame, { backgroundColor }, style]}>
      {source === null && (
        <Placeholder icon="image-sync-outline" text={!isTiny && t('photos.onItsWay')} />
      )}
      {isUnavailable && (
        <Placeholder icon="cloud-off-outline" text={!isTiny && t('photos.notLoaded')} />
      )}
      {source && !isUnavailable && (
        <Image
          accessibilityLabel=""
          source={source}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailedAttempt(null)}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
      {progress !== undefined && (
        <View style={styles.status}>
          <ProgressBar aria-label={t('photos.sending')} progress={progress} style={styles.bar} />
        </View>
      )}
      {hasFailed && !isTiny && (
        <View style={[styles.status, styles.failure]}>
          <Pill tone="red" text={t('photos.failed')} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    gap: SPACE.xs,
  },
  status: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm },
  failure: { alignItems: 'flex-start' },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
