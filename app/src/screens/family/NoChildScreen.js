import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';

export const NoChildScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { family, isOwner } = useFamily();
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
      </ScreenScroll>
    </ScreenFrame>
  );
};
