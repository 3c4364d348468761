import { useTranslation } from 'react-i18next';
import {
  Card,
  CardList,
  LanguageToggle,
  Row,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { ConfirmEmailRow } from '../reminders/index.js';

export const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { family, isOwner } = useFamily();
  const format = useFormat();
  const today = useToday();
  const signOut = useSignOut();

  return (
    <ScreenFrame isRoot title={t('tabs.More')}>
      <ScreenScroll>
        <CardList>
          <Row icon="account" title={user.displayName} detail={user.email} />
          {!user.emailConfirmed && <ConfirmEmailRow />}
          <Row
            icon="bell-outline"
            tone="amber"
            title={t('reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
          />
        </CardList>
        <CardList title={family.name}>
          {family.children.map((child) => (
            <Row
              key={child.id}
              icon="baby-face-outline"
              tone="rose"
              title={child.name}
              detail={format.age(child, today)}
              onPress={() => navigation.navigate('ChildEditor', { id: child.id })}
            />
          ))}
          {isOwner && (
            <Row
              icon="plus"
              tone="rose"
              title={t('family.addChild')}
              onPress={() => navigation.navigate('ChildEditor')}
            />
          )}
          {isOwner && (
            <Row
              icon="account-plus"
              tone="green"
              title={t('family.invite')}
              onPress={() => navigation.navigate('Invite')}
            />
          )}
        </CardList>
        <Card title={t('common.language')} aside={<LanguageToggle />} />
        <CardList>
          <Row icon="logout" tone="red" title={t('more.signOut')} end={null} onPress={signOut} />
        </CardList>
      </ScreenScroll>
    </ScreenFrame>
  );
};
