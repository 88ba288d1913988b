import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePurchases, useStoreProducts} from '../../hooks/usePurchases';
import type {ProductId} from '../../platform';
import {spacing} from '../../theme';
import {LegalLinks} from '../Legal/LegalLinks';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  ScreenFooter,
  ScrollContent,
} from '../shared';
import {BenefitList} from './BenefitList';
import {OutcomeBanner} from './OutcomeBanner';
import {
  ProductPicker,
  ProductPickerSkeleton,
  sortProducts,
} from './ProductPicker';
import {getStoreName} from './storeName';

// Below this window height, in units of the text size, the benefits would push the plans out of view.
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 700;

/** The Paywall's content for a user who is not Pro. The purchase button does not scroll. */
export function PurchaseOptions({heading}: {heading: ReactNode}) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const isOnline = useIsOnline();
  const store = useStoreProducts();
  const {outcome, runningStep, ...actions} = usePurchases();
  const [selectedId, setSelectedId] = useState<ProductId>();

  const products = sortProducts(store.products);
  const selected = products.find(({id}) => id === selectedId) ?? products.at(0);
  const isShortWindow = height / fontScale < MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const isBusy = runningStep !== undefined;
  const isDisabled = isBusy || !isOnline;

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        {heading}
        {!isShortWindow && <BenefitList />}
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
        {isShortWindow && <BenefitList />}
        <View style={styles.links}>
          <Button
            label={t('pro.restore')}
            variant="text"
            size="medium"
            isLoading={runningStep === 'restore'}
            disabled={isDisabled}
            onPress={actions.restorePurchases}
          />
          <LegalLinks />
        </View>
      </ScrollContent>
      {(selected || outcome || !isOnline) && (
        <ScreenFooter>
          {outcome && <OutcomeBanner outcome={outcome} />}
          {!isOnline && !outcome && (
            <Banner
              isRounded
              icon="cloud-off-outline"
              message={t('pro.offline')}
            />
          )}
          {/* Continue is withheld after a payment, so that the user is not charged twice. */}
          {outcome?.type === 'unconfirmed' ? (
            <Button
              label={t('pro.confirm')}
              icon="refresh"
              onPress={() => actions.confirmTransactions(outcome.transactions)}
            />
          ) : (
            selected && (
              <>
                <Button
                  label={t('pro.continue')}
                  isLoading={isBusy && runningStep !== 'restore'}
                  disabled={isDisabled}
                  onPress={() => actions.purchaseProduct(selected.id)}
                />
                <AppText
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={1.4}>
                  {t(`pro.terms.${selected.id}`, {
                    price: selected.displayPrice,
                    store: getStoreName(),
                  })}
                </AppText>
              </>
            )
          )}
        </ScreenFooter>
      )}
    </>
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

const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingBottom: spacing.sm},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
