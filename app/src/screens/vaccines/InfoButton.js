import { vaccineWords } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { InfoSheet } from './InfoSheet.js';
import { VaccineFacts } from './VaccineFacts.js';

/** Opens a vaccine's info sheet. A custom vaccine has none. */
export const InfoButton = ({ code }) => {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = vaccineWords(code, 'name', i18n.language);
  if (!name) return null;

  return (
    <>
      <RoundButton
        kind="bare"
        tone="blue"
        icon="information-outline"
        label={t('vaccines.about', { name })}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InfoSheet title={name} onDismiss={() => setIsOpen(false)}>
          <VaccineFacts code={code} />
        </InfoSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ button: { marginRight: -SPACE.sm } });
