import {useTranslation} from 'react-i18next';
import type {PurchaseOutcome} from '../../hooks/usePurchases';
import {Banner} from '../shared';
import {getStoreName} from './storeName';

const APPEARANCES = {
  cancelled: {tone: 'neutral', icon: 'information-outline'},
  nothingToRestore: {tone: 'neutral', icon: 'information-outline'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  unconfirmed: {tone: 'warning', icon: 'cloud-off-outline'},
  purchaseFailed: {tone: 'error', icon: 'alert-circle-outline'},
  restoreFailed: {tone: 'error', icon: 'alert-circle-outline'},
  refused: {tone: 'error', icon: 'alert-circle-outline'},
} as const;

export function OutcomeBanner({outcome}: {outcome: PurchaseOutcome}) {
  const {t} = useTranslation();
  if (outcome.type === 'granted') {
    return null;
  }
  const message =
    outcome.type === 'refused'
      ? outcome.message
      : t(`pro.outcomes.${outcome.type}`, {store: getStoreName()});
  return <Banner isRounded message={message} {...APPEARANCES[outcome.type]} />;
}
