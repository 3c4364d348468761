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
import { useFamily } from '../../hooks/useFamily.js';
import { useSignOut } from '../../hooks/useSignOut.js';
import { ChildRow, InviteRow } from '../family/index.js';
import { ConfirmEmailRow } from '../reminders/index.js';
import { AppearanceToggle } from './AppearanceToggle.js';

export const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user } = useAuth();
  const { family, isOwner } = useFamily();
  const signOut = useSignOut();
  const opening = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <ScreenFrame isRoot title={t('tabs.More')}>
      <ScreenScroll>
        <CardList>
          <Row
            icon="account"
            title={user.displayName}
            detail={user.email}
            onPress={opening('Profile')}
          />
          {!user.emailConfirmed && <ConfirmEmailRow />}
          <Row
            icon="bell-outline"
            tone="amber"
            title={t('reminders.title')}
            onPress={opening('Reminders')}
          />
        </CardList>
        <CardList title={family.name}>
          {family.children.map((child) => (
            <ChildRow
              key={child.id}
              child={child}
              onPress={opening('ChildEditor', { id: child.id })}
            />
          ))}
          {isOwner && (
            <Row
              icon="plus"
              tone="rose"
              title={t('family.addChild')}
              onPress={opening('ChildEditor')}
            />
          )}
          {isOwner && <InviteRow />}
          <Row
            icon="home-heart"
            tone="green"
            title={t('family.settings')}
            detail={t('family.memberCount', { count: family.members.length })}
            onPress={opening('FamilySettings')}
          />
          <Row
            icon="book-open-page-variant"
            tone="violet"
            title={t('more.photobook')}
            detail={t('more.photobookHint')}
            onPress={opening('Photobook')}
          />
        </CardList>
        <CardList title={t('more.anotherFamily')}>
          <Row
            icon="email-heart-outline"
            tone="teal"
            title={t('family.joinWithCode')}
            onPress={opening('JoinFamily')}
          />
          <Row
            icon="home-plus"
            tone="teal"
            title={t('more.createFamily')}
            onPress={opening('CreateFamily')}
          />
        </CardList>
        <Card title={t('common.language')} aside={<LanguageToggle />} />
        <Card title={t('more.appearance')} aside={<AppearanceToggle />} />
        <CardList>
          <Row
            icon="lock-outline"
            title={t('account.changePassword')}
            onPress={opening('ChangePassword')}
          />
          <Row
            icon="message-question-outline"
            title={t('more.support.title')}
            onPress={opening('Support')}
          />
          <Row
            icon="information-outline"
            title={t('more.about.title')}
            onPress={opening('About')}
          />
        </CardList>
        <CardList>
          <Row icon="logout" tone="red" title={t('more.signOut')} end={null} onPress={signOut} />
          <Row
            icon="account-remove"
            tone="red"
            title={t('account.deletion.title')}
            onPress={opening('DeleteAccount')}
          />
        </CardList>
      </ScreenScroll>
    </ScreenFrame>
  );
};
