import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {LegalLinks} from '../Legal/LegalLinks';
import {AppText, Button, Card, Icon} from '../shared';
import {usePlanSummary} from './usePlanSummary';
import {useStoreSubscription} from './useStoreSubscription';

/** The Paywall's content for a user who already has Pro. */
export function ActivePlan() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {title, detail} = usePlanSummary();

  return (
    <View style={styles.plan}>
      <Card isSelected style={styles.card}>
        <Icon name="check-circle" size={22} color="primary" />
        <View style={styles.lines}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </Card>
      <View>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <ManageSubscription />
        <LegalLinks />
      </View>
    </View>
  );
}

function ManageSubscription() {
  const {t} = useTranslation();
  const subscription = useStoreSubscription();

  if (!subscription) {
    return null;
  }
  if (!subscription.openInStore) {
    return (
      <AppText color="textSecondary" align="center" style={styles.hint}>
        {subscription.hint}
      </AppText>
    );
  }
  return (
    <Button
      label={t('pro.active.manage')}
      variant="text"
      size="medium"
      onPress={subscription.openInStore}
    />
  );
}

const styles = StyleSheet.create({
  plan: {gap: spacing.md},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
  hint: {marginTop: spacing.md},
});
