import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {shadows, spacing} from '../../theme';
import {Icon, PlaceCard, RatingBadge} from '../shared';

const MIN_WINDOW_HEIGHT_FOR_ALL_CARDS = 740;

/** Example cards that show what the app holds. Decorative. */
export function WelcomeIllustration() {
  const {t} = useTranslation();
  const isTallWindow =
    useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ALL_CARDS;

  return (
    <View aria-hidden pointerEvents="none" style={styles.cards}>
      <PlaceCard
        place={{name: t('signIn.welcome.rankedName'), category: 'ramen'}}
        detail={t('signIn.welcome.rankedDetail')}
        trailing={<RatingBadge rating={9} scale="ten" />}
        style={styles.tiltedLeft}
      />
      {isTallWindow && (
        <>
          <PlaceCard
            place={{name: t('signIn.welcome.tipName'), category: 'wine_bar'}}
            detail={t('signIn.welcome.tipDetail')}
            trailing={<Icon name="bookmark" size={26} color="wishlist" />}
            style={styles.tiltedRight}
          />
          <PlaceCard
            place={{name: t('signIn.welcome.repeatName'), category: 'bakery'}}
            detail={t('signIn.welcome.repeatDetail')}
            trailing={<Icon name="check-circle" size={26} color="primary" />}
            style={styles.tiltedLeft}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gutter,
  },
  tiltedLeft: {transform: [{rotate: '-2deg'}], boxShadow: shadows.soft},
  tiltedRight: {transform: [{rotate: '1.5deg'}], boxShadow: shadows.soft},
});
