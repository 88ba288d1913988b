import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../components/shared';
import {createStyles, radii, spacing} from '../theme';
import type {TabParamList} from './types';

const TABS = {
  WishlistTab: {labelKey: 'tabs.wishlist', icon: 'bookmark'},
  VisitedTab: {labelKey: 'tabs.visited', icon: 'check-circle'},
  MapTab: {labelKey: 'tabs.map', icon: 'map'},
  SocialTab: {labelKey: 'tabs.social', icon: 'account-multiple'},
  ProfileTab: {labelKey: 'tabs.profile', icon: 'account-circle'},
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {labelKey, icon} = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab() {
          // The active tab's stack returns to its first screen on this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
            </View>
            <AppText
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: {backgroundColor: colors.primaryTint},
}));
