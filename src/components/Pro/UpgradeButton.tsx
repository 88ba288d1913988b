import {useTranslation} from 'react-i18next';
import {isRefusedByTier} from '../../hooks/usePlanSync';
import {useProAccess} from '../../hooks/useProAccess';
import {openPaywall} from '../../navigation/paywall';
import type {Operation} from '../../sync/operation';
import {Button} from '../shared';

/** Shown for a write that Pro would allow. PlanSync applies the write after the upgrade. */
export function UpgradeButton({operation}: {operation: Operation}) {
  const {t} = useTranslation();
  const {isPro} = useProAccess();

  if (isPro || !isRefusedByTier(operation)) {
    return null;
  }
  const isOverLimit = operation.lastError?.code === 'save_limit_reached';
  return (
    <Button
      label={t('pro.upgrade')}
      size="small"
      onPress={() => openPaywall(isOverLimit ? 'saveLimit' : undefined)}
    />
  );
}
