import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {shadows, spacing} from '../../theme';
import {Icon, PlaceCard, RatingBadge} from '../shared';

/** A card with a two-line name, and the gap after it. */
const CARD_SLOT_HEIGHT = 100;

/** As many example cards as fit in the remaining height. Decorative. */
export function WelcomeIllustration() {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const cardCount = Math.floor(
    height / (CARD_SLOT_HEIGHT * Math.max(1, fontScale)),
  );

  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.cards]}>
        {cardCount >= 1 && (
          <PlaceCard
            place={{name: t('signIn.welcome.rankedName'), category: 'ramen'}}
            detail={t('signIn.welcome.rankedDetail')}
            trailing={<RatingBadge rating={9} scale="ten" />}
            style={styles.tiltedLeft}
          />
        )}
        {cardCount >= 2 && (
          <PlaceCard
            place={{name: t('signIn.welcome.tipName'), category: 'wine_bar'}}
            detail={t('signIn.welcome.tipDetail')}
            trailing={<Icon name="bookmark" size={26} color="wishlist" />}
            style={styles.tiltedRight}
          />
        )}
        {cardCount >= 3 && (
          <PlaceCard
            place={{name: t('signIn.welcome.repeatName'), category: 'bakery'}}
            detail={t('signIn.welcome.repeatDetail')}
            trailing={<Icon name="check-circle" size={26} color="primary" />}
            style={styles.tiltedLeft}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1},
  cards: {justifyContent: 'center', gap: spacing.md},
  tiltedLeft: {transform: [{rotate: '-2deg'}], boxShadow: shadows.soft},
  tiltedRight: {transform: [{rotate: '1.5deg'}], boxShadow: shadows.soft},
});
