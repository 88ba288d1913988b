import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePurchases, useStoreProducts} from '../../hooks/usePurchases';
import type {ProductId} from '../../platform';
import {spacing} from '../../theme';
import {LegalLinks} from '../Legal/LegalLinks';
import {AppText, Banner, Button, Card, EmptyState} from '../shared';
import {OutcomeBanner} from './OutcomeBanner';
import {
  ProductPicker,
  ProductPickerSkeleton,
  sortProducts,
} from './ProductPicker';
import {getStoreName} from './storeName';

/** The Paywall's plans and buttons, for a user who is not Pro. */
export function PurchaseOptions() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const store = useStoreProducts();
  const {outcome, runningStep, ...actions} = usePurchases();
  const [selectedId, setSelectedId] = useState<ProductId>();

  const products = sortProducts(store.products);
  const selected = products.find(({id}) => id === selectedId) ?? products.at(0);
  const isBusy = runningStep !== undefined;
  const isDisabled = isBusy || !isOnline;

  return (
    <View style={styles.options}>
      {store.isLoading && <ProductPickerSkeleton />}
      {!store.isLoading && !selected && (
        <StoreUnavailable onRetry={() => store.refetch()} />
      )}
      {selected && (
        <ProductPicker
          products={products}
          selectedId={selected.id}
          disabled={isBusy}
          onSelect={setSelectedId}
        />
      )}
      {outcome && <OutcomeBanner outcome={outcome} />}
      {!isOnline && !outcome && (
        <Banner isRounded icon="cloud-off-outline" message={t('pro.offline')} />
      )}
      <View>
        {/* Continue is withheld after a payment, so that the user is not charged twice. */}
        {outcome?.type === 'unconfirmed' ? (
          <Button
            label={t('pro.confirm')}
            icon="refresh"
            onPress={() => actions.confirmTransactions(outcome.transactions)}
          />
        ) : (
          selected && (
            <Button
              label={t('pro.continue')}
              isLoading={isBusy && runningStep !== 'restore'}
              disabled={isDisabled}
              onPress={() => actions.purchaseProduct(selected.id)}
            />
          )
        )}
        <Button
          label={t('pro.restore')}
          variant="text"
          size="medium"
          isLoading={runningStep === 'restore'}
          disabled={isDisabled}
          onPress={actions.restorePurchases}
        />
        {selected && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t(`pro.terms.${selected.id}`, {
              price: selected.displayPrice,
              store: getStoreName(),
            })}
          </AppText>
        )}
        <LegalLinks />
      </View>
    </View>
  );
}

function StoreUnavailable({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="store-off-outline"
        tone="warning"
        title={t('pro.unavailable.title')}
        message={t('pro.unavailable.message', {store: getStoreName()})}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </Card>
  );
}

const styles = StyleSheet.create({options: {gap: spacing.md}});
