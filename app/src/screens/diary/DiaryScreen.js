import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton, ScreenFrame } from '../../components/index.js';
import { RADIUS, SPACE, TARGET } from '../../constants/theme.js';
import { Feed } from './Feed.js';

export const DiaryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [view, setView] = useState({});

  const write = () => {
    // Back to the newest, where the entry is about to appear.
    setView({ childId: view.childId });
    navigation.navigate('EntryEditor', { childId: view.childId });
  };
  const search = (
    <RoundButton
      icon="magnify"
      label={t('diary.search')}
      onPress={() => navigation.navigate('DiarySearch')}
    />
  );

  return (
    <ScreenFrame isRoot title={t('tabs.Diary')} action={search}>
      {/* Each view starts at its own top. */}
      <Feed key={JSON.stringify(view)} view={view} onView={setView} onWrite={write} />
      <RoundButton
        kind="filled"
        icon="plus"
        label={t('diary.write')}
        style={styles.write}
        onPress={write}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  write: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: TARGET.care,
    height: TARGET.care,
    borderRadius: RADIUS.card,
  },
});
