import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, EmptyState, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { ChildSwitcherDialog } from './ChildSwitcherDialog.js';

export const NoChildScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { families, family, isOwner } = useFamily();
  const [isSwitching, setIsSwitching] = useState(false);
  const add = { title: t('family.addChild'), onPress: () => navigation.navigate('ChildEditor') };
  return (
    <ScreenFrame isRoot title={family.name}>
      <ScreenScroll>
        <EmptyState
          icon="baby-face-outline"
          tone="rose"
          title={t('family.noChild')}
          hint={t(isOwner ? 'family.noChildOwnerHint' : 'family.noChildMemberHint')}
          action={isOwner && add}
        />
        {families.length > 1 && (
          <AppButton
            kind="card"
            icon="swap-horizontal"
            title={t('family.switchFamily')}
            onPress={() => setIsSwitching(true)}
          />
        )}
      </ScreenScroll>
      {isSwitching && <ChildSwitcherDialog onDismiss={() => setIsSwitching(false)} />}
    </ScreenFrame>
  );
};
