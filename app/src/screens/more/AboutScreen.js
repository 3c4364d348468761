import { HANDBOOK_EDITION, SHARE_LIMITS } from '@hibinoki/domain';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { AppText, CardList, Icon, Row, ScreenFrame, ScreenScroll } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useDevice } from '../../hooks/useServices.js';
import { useVaccineStanding } from '../vaccines/useVaccineStanding.js';

const PRIVACY = ['server', 'readers', 'phone', 'crashes', 'erasing'];
const FONT_LICENCE = 'https://openfontlicense.org';

export const AboutScreen = () => {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  const { basis, asOf, review } = useVaccineStanding();
  const attempt = useAttempt();
  const passage = (name) =>
    t(`more.about.${name}`, { returnObjects: true, days: SHARE_LIMITS.days });

  return (
    <ScreenFrame title={t('more.about.title')}>
      <ScreenScroll>
        <View style={styles.brand}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="detail" tone="muted">
            {t('more.about.version', { appVersion })}
          </AppText>
        </View>
        <CardList title={t('more.about.privacy')}>
          {PRIVACY.map((name) => (
            <Row key={name} {...passage(name)} />
          ))}
        </CardList>
        <CardList title={t('more.about.sources')}>
          <Row title={t('vaccines.title')} detail={[basis, asOf, review].join(t('time.between'))} />
          <Row
            title={t('handbook.title')}
            detail={t('handbook.edition', { year: HANDBOOK_EDITION })}
          />
          <Row title={t('growth.title')} detail={t('growth.credit')} />
          <Row
            role="link"
            {...passage('font')}
            end={<Icon name="open-in-new" tone="muted" />}
            onPress={() => attempt(() => openURL(FONT_LICENCE))}
          />
        </CardList>
      </ScreenScroll>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingBottom: SPACE.xs },
  mark: { width: 72, height: 72, marginBottom: SPACE.xs },
});
