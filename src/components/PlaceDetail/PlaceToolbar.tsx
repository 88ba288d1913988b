import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../../theme';
import type {SavedPlace} from '../../types/models';
import {AppText, IconButton, StatusBarScrim} from '../shared';
import {usePlaceMenu} from './usePlaceMenu';

const BUTTON_SIZE = 40;
const FADE_DURATION_MS = 150;

/** Without the status bar. */
export const TOOLBAR_HEIGHT = BUTTON_SIZE + 2 * spacing.sm;

interface PlaceToolbarProps {
  savedPlace?: SavedPlace;
  /** Makes the toolbar opaque, for when text scrolls under it. */
  title?: string;
}

/** Back and the place's menu, which stay above the scrolling content. */
export function PlaceToolbar({savedPlace, title}: PlaceToolbarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openPlaceMenu = usePlaceMenu();

  return (
    <View
      pointerEvents="box-none"
      style={[styles.toolbar, {paddingTop: insets.top + spacing.sm}]}>
      <StatusBarScrim />
      {!!title && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        aria-hidden
        variant="sheetTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </AppText>
      {savedPlace && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.more')}
          onPress={() => openPlaceMenu(savedPlace)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: {flex: 1, pointerEvents: 'none'},
}));
