import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SHADOW, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { AppText } from './AppText.js';

/** `aside` sits at the far end of the title's line. */
export const Card = ({ title, aside, style, children, ...props }) => (
  <View style={[styles.card, { backgroundColor: useColors().card }, style]} {...props}>
    {title && (
      <View style={styles.heading}>
        <AppText bold role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {aside}
      </View>
    )}
    {children}
  </View>
);

/** A card of a few rows, with lines between them. */
export const CardList = ({ title, children, ...props }) => (
  <Card title={title} style={[styles.list, title && styles.titledList]} {...props}>
    {Children.toArray(children).map((row, at) => (
      <Fragment key={row.key}>
        {at > 0 && <Divider bold />}
        {row}
      </Fragment>
    ))}
  </Card>
);

/** One row's share of a card, so that a virtual list looks like a CardList. */
export const CardSlice = ({ isFirst, isLast, children }) => {
  const backgroundColor = useColors().card;
  return (
    <View style={[styles.slice, isFirst && styles.top, isLast && styles.foot, { backgroundColor }]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md, ...SHADOW },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1, minWidth: 0 },
  list: { paddingVertical: SPACE.xs, gap: 0 },
  titledList: { paddingTop: SPACE.lg },
  slice: { paddingHorizontal: SPACE.lg },
  top: {
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  foot: {
    paddingBottom: SPACE.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
