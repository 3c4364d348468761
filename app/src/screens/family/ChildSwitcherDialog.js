import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog, AppText, Icon, Row } from '../../components/index.js';
import { useFamily, useSwitchTo } from '../../hooks/useFamily.js';
import { ChildRow } from './ChildRow.js';

export const ChildSwitcherDialog = ({ onDismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { families, isOwner, ...open } = useFamily();
  const switchTo = useSwitchTo();

  const closing = (action) => () => {
    onDismiss();
    action();
  };
  const choosing = (family, child) => {
    const isOpen = family.id === open.family.id && child?.id === open.child?.id;
    return {
      role: 'radio',
      'aria-checked': isOpen,
      end: isOpen && <Icon name="check" tone="blue" />,
      onPress: closing(() => switchTo(family, child)),
    };
  };

  return (
    <AppDialog title={t('family.switchChild')} onDismiss={onDismiss}>
      {families.map((family) => (
        <View key={family.id} role="radiogroup" aria-label={family.name}>
          <AppText variant="detail" bold tone="muted">
            {family.name}
          </AppText>
          {family.children.map((child) => (
            <ChildRow key={child.id} child={child} {...choosing(family, child)} />
          ))}
          {family.children.length === 0 && (
            <Row icon="home-heart" tone="green" title={t('family.noChild')} {...choosing(family)} />
          )}
        </View>
      ))}
      {isOwner && (
        <Row
          icon="plus"
          title={t('family.addChild')}
          detail={families.length > 1 && open.family.name}
          onPress={closing(() => navigation.navigate('ChildEditor'))}
        />
      )}
    </AppDialog>
  );
};
