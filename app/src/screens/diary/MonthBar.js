import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppDialog,
  AppText,
  Choice,
  ChoiceGroup,
  Icon,
  QueryState,
  Touchable,
} from '../../components/index.js';
import { SPACE, TARGET } from '../../constants/theme.js';
import { useDiaryMonths } from '../../hooks/useDiary.js';
import { useFormat } from '../../hooks/useFormat.js';

const BarButton = ({ icon, title, ...props }) => (
  <Touchable style={styles.button} {...props}>
    <AppText bold maxFontSizeMultiplier={1.5}>
      {title}
    </AppText>
    <Icon name={icon} size={20} />
  </Touchable>
);

const MonthChoices = ({ months, shown, onPick }) => {
  const format = useFormat();
  return [...new Set(months.map((month) => month.slice(0, 4)))].map((year) => {
    const title = format.date(`${year}-01-01`, 'wholeYear');
    return (
      <View key={year} style={styles.year}>
        <AppText variant="detail" bold tone="muted">
          {title}
        </AppText>
        <ChoiceGroup label={title}>
          {months
            .filter((month) => month.startsWith(year))
            .map((month) => (
              <Choice
                key={month}
                title={format.date(`${month}-01`, 'monthAlone')}
                label={format.date(`${month}-01`, 'wholeMonth')}
                isChosen={month === shown}
                style={styles.month}
                onPress={() => onPick(month)}
              />
            ))}
        </ChoiceGroup>
      </View>
    );
  });
};

/** Names the month at the top of the feed, and jumps to another. */
export const MonthBar = ({ shownDate, view: { childId, month }, onView }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const query = useDiaryMonths(childId, { enabled: isChoosing });
  const shown = shownDate?.slice(0, 7) ?? month;
  if (!shown) return null;

  const title = format.date(`${shown}-01`, 'wholeMonth');
  const jumpTo = (picked) => {
    setIsChoosing(false);
    onView({ childId, month: picked });
  };

  return (
    <View style={styles.bar}>
      <BarButton
        icon="chevron-down"
        title={title}
        label={format.facts(title, t('diary.jump'))}
        onPress={() => setIsChoosing(true)}
      />
      {month && <BarButton icon="arrow-up" title={t('diary.toNewest')} onPress={() => jumpTo()} />}
      {isChoosing && (
        <AppDialog title={t('diary.jump')} onDismiss={() => setIsChoosing(false)}>
          <QueryState query={query}>
            {(months) => <MonthChoices {...{ months, shown }} onPick={jumpTo} />}
          </QueryState>
        </AppDialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  button: {
    minHeight: TARGET.least,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  year: { gap: SPACE.sm },
  month: { minWidth: 72 },
});
