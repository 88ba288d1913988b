import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProductId, StoreProduct} from '../../platform';
import {spacing} from '../../theme';
import {getYearlySavingPercent} from '../../utils/pricing';
import {AppText, Badge, Card, Icon, SkeletonBlock} from '../shared';

const DISPLAY_ORDER: ProductId[] = ['yearly', 'monthly', 'lifetime'];

export function sortProducts(products: StoreProduct[]): StoreProduct[] {
  return DISPLAY_ORDER.flatMap(id => products.filter(item => item.id === id));
}

interface ProductPickerProps {
  products: StoreProduct[];
  selectedId: ProductId;
  disabled: boolean;
  onSelect: (id: ProductId) => void;
}

export function ProductPicker({
  products,
  selectedId,
  disabled,
  onSelect,
}: ProductPickerProps) {
  const {t} = useTranslation();
  const percent = getYearlySavingPercent(products);

  return (
    <View role="radiogroup" aria-label={t('pro.plan')} style={styles.list}>
      {products.map(({id, displayPrice}) => (
        <Card
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          isSelected={id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(id)}
          style={styles.card}>
          <Icon
            name={id === selectedId ? 'check-circle' : 'circle-outline'}
            size={22}
            color={id === selectedId ? 'primary' : 'textSecondary'}
          />
          <View style={styles.lines}>
            <View style={styles.nameRow}>
              <AppText variant="rowTitle">{t(`pro.products.${id}`)}</AppText>
              {id === 'yearly' && percent > 0 && (
                <Badge label={t('pro.saving', {percent})} />
              )}
            </View>
            <AppText variant="secondary" color="textSecondary">
              {t(`pro.billingPeriods.${id}`)}
            </AppText>
          </View>
          <AppText variant="sheetTitle" align="right" style={styles.price}>
            {displayPrice}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

export function ProductPickerSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {DISPLAY_ORDER.map(id => (
        <Card key={id} style={styles.card}>
          <SkeletonBlock width={22} height={22} />
          <View style={[styles.lines, styles.skeletonLines]}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="60%" height={10} />
          </View>
          <SkeletonBlock width={56} height={16} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 66,
  },
  lines: {flex: 1},
  skeletonLines: {gap: spacing.sm},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  price: {maxWidth: '45%'},
});
