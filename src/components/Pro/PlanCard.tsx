import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSaveLimit} from '../../hooks/useProAccess';
import {openPaywall} from '../../navigation/paywall';
import {spacing} from '../../theme';
import {AppText, Button, Card, ProgressBar} from '../shared';
import {usePlanSummary} from './usePlanSummary';

/** The plan on the Profile tab, with a free user's usage. */
export function PlanCard() {
  const {t} = useTranslation();
  const {title, detail} = usePlanSummary();
  const {savedCount, limit, isFull} = useSaveLimit();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.lines}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <Button
          label={limit === null ? t('pro.yourPlan') : t('pro.seePro')}
          variant={limit === null ? 'tinted' : 'primary'}
          size="small"
          onPress={() => openPaywall(isFull ? 'saveLimit' : undefined)}
        />
      </View>
      {limit !== null && (
        <ProgressBar
          label={title}
          value={Math.min(savedCount, limit)}
          max={limit}
          tone={isFull ? 'warning' : 'primary'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
});
