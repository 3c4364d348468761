import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLUMN, RADIUS } from '../constants/theme.js';
import { usePrompts } from '../hooks/useServices.js';
import { AppDialog } from './AppDialog.js';
import { AppText } from './AppText.js';

const NOTICE_MS = 5000;

/** Draws what `usePrompts` asks for. A notice sits at the top, clear of every screen's buttons. */
export const PromptHost = () => {
  const { store, notify } = usePrompts();
  const { question, notice } = useStore(store);
  const { top } = useSafeAreaInsets();

  return (
    <>
      {question && (
        <AppDialog
          title={question.title}
          action={{
            title: question.action,
            tone: question.isDestructive ? 'red' : 'blue',
            onPress: () => question.answer(true),
          }}
          onDismiss={() => question.answer(false)}
        >
          <AppText tone="muted">{question.message}</AppText>
        </AppDialog>
      )}
      {notice && (
        <Portal>
          <Snackbar
            key={notice}
            visible
            duration={NOTICE_MS}
            wrapperStyle={[styles.place, { top }]}
            style={styles.notice}
            onDismiss={() => notify(null)}
          >
            {notice}
          </Snackbar>
        </Portal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  place: { ...COLUMN, bottom: 'auto' },
  notice: { borderRadius: RADIUS.tile },
});
