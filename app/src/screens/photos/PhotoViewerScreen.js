import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppButton, RoundButton, ScreenHeader } from '../../components/index.js';
import { PAPER_THEMES } from '../../config/libraryThemes.js';
import { COLUMN, PALETTES, SPACE } from '../../constants/theme.js';
import { usePhoto } from '../../hooks/usePhoto.js';
import { useDevice, usePrompts } from '../../hooks/useServices.js';
import { PhotoPager } from './PhotoPager.js';

const ShareButton = ({ photoKey, purpose }) => {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { notify } = usePrompts();
  const { source } = usePhoto(photoKey, { purpose, size: 'full' });
  const { mutate, isPending } = useMutation({
    mutationFn: () => sharing.sharePhoto(source, `hibinoki-${photoKey.slice(0, 8)}.jpg`),
    onError: () => notify(t(source.headers ? 'errors.unreachable' : 'errors.general')),
  });
  return (
    <AppButton
      kind="card"
      icon="export-variant"
      title={t('photos.share')}
      disabled={!source}
      isBusy={isPending}
      style={styles.fill}
      onPress={() => mutate()}
    />
  );
};

/**
 * Opens with `{ keys, purpose, at, title? }`. It is dark in either theme, as photos look best that
 * way. Only a diary photo can be handed to another app.
 */
export const PhotoViewerScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { keys, purpose } = params;
  const [at, setAt] = useState(params.at);
  const pager = useRef(null);

  const stepButton = (index, icon, label) =>
    keys.length > 1 && (
      <RoundButton
        {...{ icon, label }}
        disabled={!keys[index]}
        onPress={() => pager.current.scrollToIndex({ index })}
      />
    );

  return (
    <ThemeProvider theme={PAPER_THEMES.dark}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <ScreenHeader
          hidesSync
          title={params.title ?? t('photos.numbered', { number: at + 1, total: keys.length })}
        />
        <PhotoPager ref={pager} {...{ keys, purpose }} openedAt={params.at} onTurn={setAt} />
        <View style={styles.actions}>
          {stepButton(at - 1, 'chevron-left', t('photos.previous'))}
          {purpose === 'diary' && (
            <ShareButton key={keys[at]} photoKey={keys[at]} purpose={purpose} />
          )}
          {stepButton(at + 1, 'chevron-right', t('photos.next'))}
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.well },
  fill: { flex: 1 },
  actions: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
});
