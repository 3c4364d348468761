import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFamily } from './useFamily.js';
import { useServices } from './useServices.js';

/**
 * Opens what a tapped reminder is about. The service keeps the tap until then, because opening
 * another family's child starts the navigator afresh.
 */
export function useTappedReminder() {
  const navigation = useNavigation();
  const { reminders, preferences } = useServices();
  const { families, child } = useFamily();
  const tapped = useStore(reminders.store, (state) => state.tapped);

  useEffect(() => {
    if (!tapped) return;
    const { childId, screen, params } = tapped;
    const isKnown = families.some(({ children }) => children.some(({ id }) => id === childId));

    function open() {
      if (reminders.store.getState().tapped !== tapped) return;
      if (!isKnown) return reminders.forgetTap();
      // An editor covers the tabs: what is being typed comes first.
      if (!navigation.isReady() || navigation.getRootState().index > 0) return;
      if (child.id !== childId) return preferences.set({ childId });
      reminders.forgetTap();
      navigation.navigate('Tabs', { screen: 'Health', params: { screen, params, initial: false } });
    }

    open();
    return navigation.addListener('state', open);
  }, [tapped, families, child, navigation, reminders, preferences]);
}
