import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import {
  AppButton,
  AppText,
  Banner,
  LanguageToggle,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useAuth } from '../../hooks/useAuth.js';
import { usePreference } from '../../hooks/useServices.js';

export const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { wasExpired } = useAuth();
  const [inviteCode] = usePreference('inviteCode');
  const opening = (screen) => () => navigation.navigate(screen);

  return (
    <ScreenFrame>
      <ScreenScroll style={styles.page}>
        <View style={styles.language}>
          <LanguageToggle />
        </View>
        <View style={styles.brand}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <AppText variant="display" role="heading" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </AppText>
          <AppText tone="muted" centered>
            {t('welcome.tagline')}
          </AppText>
        </View>
        {wasExpired && <Banner tone="amber" text={t('welcome.expired')} />}
        {inviteCode && (
          <Banner tone="green" icon="email-heart-outline" text={t('family.invited')} />
        )}
        <AppButton title={t('welcome.start')} onPress={opening('NewAccount')} />
        <AppButton kind="card" title={t('family.joinWithCode')} onPress={opening('InviteCode')} />
        <AppButton kind="text" tone="ink" title={t('welcome.signIn')} onPress={opening('SignIn')} />
      </ScreenScroll>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.xxl, paddingTop: SPACE.xxl, paddingBottom: SPACE.xxl },
  language: { alignItems: 'flex-end' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  mark: { width: 128, height: 128, marginVertical: SPACE.md },
});
