import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useAuth';
import {useProAccess} from '../../hooks/useProAccess';
import {takeInterruptedAction, type ProFeature} from '../../navigation/paywall';
import {spacing} from '../../theme';
import {
  ALL_EDGES,
  AppText,
  Badge,
  IconButton,
  Screen,
  ScrollContent,
  showToast,
} from '../shared';
import {ActivePlan} from './ActivePlan';
import {BenefitList} from './BenefitList';
import {PurchaseOptions} from './PurchaseOptions';

type PaywallScreenProps = StaticScreenProps<{feature?: ProFeature}>;

/** Open it with `openPaywall` or `useProAccess`. */
export function PaywallScreen({route}: PaywallScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {isPro} = useProAccess();
  const limit = useCurrentUser().saved_place_limit;
  const feature = route.params.feature ?? 'none';

  useEffect(() => {
    // A pending purchase can be approved while Terms or Privacy covers this screen.
    const action = isPro && isFocused ? takeInterruptedAction() : undefined;
    if (action) {
      navigation.goBack();
      showToast({message: t('pro.welcome')});
      action();
    }
  }, [isFocused, isPro, navigation, t]);

  const heading = (
    <View style={styles.heading}>
      <Badge label={t('pro.badge')} style={styles.badge} />
      <AppText role="heading" variant="tabTitle">
        {isPro ? t('pro.active.title') : t('pro.title')}
      </AppText>
      <AppText color="textSecondary">
        {isPro
          ? t('pro.active.subtitle')
          : t(`pro.subtitle.${feature}`, {limit})}
      </AppText>
    </View>
  );

  return (
    <Screen edges={ALL_EDGES}>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="plain"
        color="textSecondary"
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      {isPro ? (
        <ScrollContent contentContainerStyle={styles.content}>
          {heading}
          <BenefitList />
          <ActivePlan />
        </ScrollContent>
      ) : (
        <PurchaseOptions heading={heading} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: {alignSelf: 'flex-end', marginRight: spacing.sm},
  content: {paddingTop: 0},
  heading: {gap: spacing.xs},
  badge: {alignSelf: 'flex-start', marginBottom: spacing.xs},
});
