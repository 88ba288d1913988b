import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {SkeletonBlock} from '../shared';
import {useHeroHeight} from './PlaceHero';

export function PlaceDetailSkeleton() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={heroHeight + insets.top} radius={0} />
      <View style={styles.lines}>
        <SkeletonBlock width="64%" height={22} />
        <SkeletonBlock width="44%" height={12} />
        <SkeletonBlock height={44} />
        <SkeletonBlock width="32%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: spacing.gutter,
    paddingVertical: 20,
    paddingHorizontal: spacing.gutter,
  },
});
