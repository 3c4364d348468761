import { BOOK } from '@hibinoki/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { Spread } from './Spread.js';

const LEFT_PAGES = Array.from({ length: BOOK.pages / 2 }, (_, spread) => spread * 2);

/** Every spread of a book over its page numbers, under `children`. `renderPage` counts from 0. */
export const PagesCard = ({ renderPage, children, ...props }) => (
  <Card {...props}>
    {children}
    {LEFT_PAGES.map((left) => (
      <View key={left}>
        <Spread>
          {renderPage(left)}
          {renderPage(left + 1)}
        </Spread>
        <View aria-hidden style={styles.numbers}>
          {[left + 1, left + 2].map((number) => (
            <AppText key={number} variant="chip" tone="muted">
              {number}
            </AppText>
          ))}
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  numbers: { flexDirection: 'row', justifyContent: 'space-around', marginTop: SPACE.xs },
});
