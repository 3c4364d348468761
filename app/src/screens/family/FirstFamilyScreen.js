import { useTranslation } from 'react-i18next';
import { AppButton, QueryState, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { useFamiliesPull } from '../../hooks/usePolling.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { CreateFamilyScreen } from './CreateFamilyScreen.js';

/** Offers a new family only once the server has said that this person has none. */
export const FirstFamilyScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const pull = useFamiliesPull();
  const signOut = useSignOut();
  const wayOut = <AppButton kind="text" tone="ink" title={t('more.signOut')} onPress={signOut} />;

  if (pull.data?.families.length !== 0) {
    return (
      <ScreenFrame>
        <ScreenScroll>
          <QueryState query={pull}>{() => null}</QueryState>
          {pull.isError && wayOut}
        </ScreenScroll>
      </ScreenFrame>
    );
  }
  return (
    <CreateFamilyScreen isRoot>
      <AppButton
        kind="card"
        title={t('family.joinWithCode')}
        onPress={() => navigation.navigate('JoinFamily')}
      />
      {wayOut}
      <AppButton
        kind="text"
        tone="ink"
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </CreateFamilyScreen>
  );
};
