import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/index.js';
import { COLUMN, SPACE, TARGET } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useLifeFigures } from './useLifeFigures.js';

// The window in which the four columns just fit. Their text grows only as far as there is room.
const NARROWEST = 305;

const CellText = (props) => {
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth);
  return <AppText centered maxFontSizeMultiplier={Math.max(1, width / NARROWEST)} {...props} />;
};

const Missing = (props) => {
  const { t } = useTranslation();
  return (
    <CellText tone="muted" {...props}>
      {t('health.notRecorded')}
    </CellText>
  );
};

const Cell = ({ type, tone, parts, detail }) => (
  <View style={[styles.cell, styles[type]]}>
    {parts ? (
      <View style={styles.parts}>
        {parts.map((part) => (
          <CellText key={part} bold tone={tone}>
            {part}
          </CellText>
        ))}
      </View>
    ) : (
      <Missing variant="chip" style={styles.apart} />
    )}
    {detail && (
      <CellText variant="chip" tone="muted">
        {detail}
      </CellText>
    )}
  </View>
);

/** Hidden from screen readers, because each LifeRow names its own figures. */
export const LifeHeadings = () => (
  <View aria-hidden style={styles.row}>
    <View style={styles.cell} />
    {useLifeFigures().map(({ type, tone, title }) => (
      <CellText key={type} variant="detail" bold tone={tone} style={[styles.cell, styles[type]]}>
        {title}
      </CellText>
    ))}
  </View>
);

export const LifeRow = ({ label, day, isLeading, style, testID }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = useLifeFigures().map((figure) => ({ ...figure, ...figure.wordsFor(day) }));
  const spoken = cells.map(({ title, parts, detail }) => {
    const value = format.facts(parts?.join(' ') ?? t('health.notRecorded'), detail);
    return t('common.labelled', { label: title, value });
  });

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spoken].join('\n')}
      testID={testID}
      style={[styles.row, style]}
    >
      <CellText variant="detail" centered={false} bold={isLeading} style={styles.cell}>
        {label}
      </CellText>
      {cells.some(({ parts, detail }) => parts || detail) ? (
        cells.map((cell) => <Cell key={cell.type} {...cell} tone={isLeading ? cell.tone : 'ink'} />)
      ) : (
        <Missing style={styles.allCells} />
      )}
    </View>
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
  cell: { flex: 1 },
  sleep: { flex: 1.3 },
  allCells: { flex: 3.3 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 2 },
  apart: { paddingHorizontal: 2 },
});
