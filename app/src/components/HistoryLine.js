import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { useToday } from '../hooks/useClock.js';
import { useMemberName } from '../hooks/useFamily.js';
import { useFormat } from '../hooks/useFormat.js';
import { AppButton } from './AppButton.js';
import { Aside } from './Aside.js';
import { Banner } from './Banner.js';
import { FieldValues } from './FieldValues.js';

/**
 * Who wrote a record and who last edited it. After edits collided it shows the values that were
 * overwritten, and `onRestore(values)` offers them back.
 */
export const HistoryLine = ({ type, record, onRestore }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const nameOf = useMemberName();
  const told = (key, { by, at }) => t(key, { name: nameOf(by), when: format.moment(at, today) });
  const lastEdit = record.history.at(-1);
  const collision = record.history.findLast(({ replaced }) => replaced);
  const stamps = [
    told('history.written', { by: record.authorId, at: record.createdAt }),
    lastEdit && told('history.edited', lastEdit),
  ];

  return (
    <View style={styles.lines}>
      <Aside text={stamps.filter(Boolean).join('\n')} />
      {collision && (
        <Banner tone="amber" icon="history" text={told('history.collided', collision)}>
          <FieldValues type={type} values={collision.replaced} showsEmpty />
          {onRestore && (
            <AppButton
              kind="card"
              title={t('history.restore')}
              onPress={() => onRestore(collision.replaced)}
            />
          )}
        </Banner>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ lines: { gap: SPACE.sm } });
