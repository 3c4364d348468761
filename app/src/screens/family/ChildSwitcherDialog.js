import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog, AppText, Icon, Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePreference } from '../../hooks/useServices.js';

export const ChildSwitcherDialog = ({ onDismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { families, child: current, isOwner } = useFamily();
  const [, openChild] = usePreference('childId');
  const format = useFormat();
  const today = useToday();

  const closing = (action) => () => {
    onDismiss();
    action();
  };

  return (
    <AppDialog title={t('family.switchChild')} onDismiss={onDismiss}>
      {families.map((family) => (
        <View key={family.id} role="radiogroup" aria-label={family.name}>
          <AppText variant="detail" bold tone="muted">
            {family.name}
          </AppText>
          {family.children.map((child) => (
            <Row
              key={child.id}
              role="radio"
              aria-checked={child.id === current.id}
              icon="baby-face-outline"
              tone="rose"
              title={child.name}
              detail={format.age(child, today)}
              end={child.id === current.id && <Icon name="check" tone="blue" />}
              onPress={closing(() => openChild(child.id))}
            />
          ))}
        </View>
      ))}
      {isOwner && (
        <Row
          icon="plus"
          title={t('family.addChild')}
          onPress={closing(() => navigation.navigate('ChildEditor'))}
        />
      )}
    </AppDialog>
  );
};
