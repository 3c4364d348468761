import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CardList } from '../../components/index.js';
import { SPACE, TARGET } from '../../constants/theme.js';
import { useToday } from '../../hooks/useClock.js';
import { useColors } from '../../hooks/useColors.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLifeFigures } from './useLifeFigures.js';

// Four columns have to fit a small phone.
const CellText = (props) => <AppText centered maxFontSizeMultiplier={1.2} {...props} />;

const DayRow = ({ label, day, figures, isLeading, style, testID }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = figures.map((figure) => ({ ...figure, ...figure.wordsFor(day) }));
  const spoken = cells.map(({ title, parts, detail }) =>
    t('common.labelled', {
      label: title,
      value: format.facts(parts?.join(' ') ?? t('health.notRecorded'), detail),
    }),
  );

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spoken].join('\n')}
      testID={testID}
      style={[styles.row, style]}
    >
      <CellText variant="detail" centered={false} bold={isLeading} style={styles.day}>
        {label}
      </CellText>
      {cells.map(({ type, tone, parts, detail }) => (
        <View key={type} style={[styles.cell, styles[type]]}>
          {parts ? (
            <View style={styles.parts}>
              {parts.map((part) => (
                <CellText key={part} bold tone={isLeading ? tone : 'ink'}>
                  {part}
                </CellText>
              ))}
            </View>
          ) : (
            <CellText variant="chip" tone="muted">
              {t('health.notRecorded')}
            </CellText>
          )}
          {detail && (
            <CellText variant="chip" tone="muted">
              {detail}
            </CellText>
          )}
        </View>
      ))}
    </View>
  );
};

/** Feeds, wet diapers and sleep: the last 24 hours beside the usual, then day by day. */
export const DailyLifeCard = ({ life: { lastDay, usual, days } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const figures = useLifeFigures();
  const backgroundColor = useColors().well;

  return (
    <CardList title={t('doctor.life')}>
      <View aria-hidden style={styles.row}>
        <View style={styles.day} />
        {figures.map(({ type, tone, title }) => (
          <CellText
            key={type}
            variant="detail"
            bold
            tone={tone}
            style={[styles.cell, styles[type]]}
          >
            {title}
          </CellText>
        ))}
      </View>
      <DayRow
        isLeading
        testID="last-day"
        label={t('doctor.lastDay')}
        day={lastDay}
        figures={figures}
      />
      <DayRow
        testID="usual-day"
        label={t('doctor.usual')}
        day={usual}
        figures={figures}
        style={{ backgroundColor }}
      />
      {[...days].reverse().map((day) => (
        <DayRow
          key={day.date}
          testID="day"
          label={day.date === today ? t('doctor.todaySoFar') : format.date(day.date, 'feverDay')}
          {...{ day, figures }}
        />
      ))}
      <AppText variant="detail" tone="muted" style={styles.basis}>
        {t('doctor.usualBasis')}
      </AppText>
    </CardList>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET.least,
    marginHorizontal: -SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  day: { flex: 1 },
  cell: { flex: 1 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 2 },
  sleep: { flex: 1.3 },
  basis: { paddingVertical: SPACE.md },
});
