import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import {openPaywall} from '../../navigation/paywall';
import {ListRow} from '../shared';
import {usePlanSummary} from './usePlanSummary';

/** The plan as a settings row. */
export function PlanRow() {
  const {t} = useTranslation();
  const {isPro} = useProAccess();
  const {title, detail} = usePlanSummary();

  return (
    <ListRow
      title={isPro ? title : t('pro.getPro')}
      subtitle={isPro ? detail : title}
      icon="star-four-points-outline"
      onPress={() => openPaywall()}
    />
  );
}
