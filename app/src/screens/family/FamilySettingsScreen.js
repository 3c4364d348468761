import { zoneName } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner, CardList, Row, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useNow } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFamilySettings } from '../../hooks/useFamilySettings.js';
import { MembersCard } from './MembersCard.js';

export const FamilySettingsScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { family, isOwner } = useFamily();
  const { leave } = useFamilySettings();
  const attempt = useAttempt();
  const zone = zoneName(useNow(), family.timeZone, i18n.language);
  const leaving = {
    title: t('family.leave.title', { name: family.name }),
    message: t('family.leave.message'),
    action: t('family.leave.action'),
    isDestructive: true,
  };

  return (
    <ScreenFrame title={t('family.settings')}>
      <ScreenScroll>
        <CardList>
          <Row
            icon="home-heart"
            tone="green"
            title={family.name}
            detail={zone}
            onPress={isOwner ? () => navigation.navigate('FamilyEditor') : undefined}
          />
        </CardList>
        <MembersCard />
        <Banner icon="shield-account-outline" text={t('family.membersSeeAll')} />
        <CardList>
          {isOwner ? (
            <Row
              icon="delete-outline"
              tone="red"
              title={t('family.deletion.title')}
              detail={family.members.length > 1 && t('family.deletion.instead')}
              onPress={() => navigation.navigate('DeleteFamily')}
            />
          ) : (
            <Row
              icon="exit-to-app"
              tone="red"
              title={leaving.action}
              end={null}
              onPress={() => attempt(leave, leaving)}
            />
          )}
        </CardList>
      </ScreenScroll>
    </ScreenFrame>
  );
};
