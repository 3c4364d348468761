import { BLANK_CARDS } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList, Icon, Row } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useHealthProfile } from '../../hooks/useHealthProfile.js';
import { CardImage } from './CardImage.js';

/** One child's own cards, under a row that edits them. */
export const ChildCards = ({ child: { id, name } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const field = useFieldWords('healthProfile');
  const profile = useHealthProfile(id).data;
  if (profile === undefined) return null;
  const cards = Object.keys(BLANK_CARDS).filter((card) => profile?.[card]);

  return (
    <CardList>
      <Row
        icon="card-account-details-outline"
        title={t('clinics.cardsOf', { name })}
        detail={cards.length === 0 && t('clinics.addCards')}
        end={<Icon name={cards.length > 0 ? 'pencil-outline' : 'plus'} tone="blue" />}
        onPress={() => navigation.navigate('ChildCards', { id })}
      />
      {cards.length > 0 && (
        <View style={styles.cards}>
          {cards.map((card) => (
            <CardImage
              key={card}
              photoKey={profile[card]}
              title={format.facts(name, field(card).label)}
              caption={field(card).label}
              style={styles.card}
            />
          ))}
        </View>
      )}
    </CardList>
  );
};

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACE.md, paddingVertical: SPACE.md },
  card: { flex: 1 },
});
