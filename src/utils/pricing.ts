import type {StoreProduct} from '../platform';

const MONTHS_PER_YEAR = 12;

/** Returns the whole percentage that the yearly plan saves on twelve months, or 0. */
export function getYearlySavingPercent(products: StoreProduct[]): number {
  const monthly = products.find(({id}) => id === 'monthly');
  const yearly = products.find(({id}) => id === 'yearly');
  if (!monthly?.price || !yearly) {
    return 0;
  }
  const priceRatio = yearly.price / (monthly.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(100 - priceRatio * 100));
}
