import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../hooks/useAuth';
import {useActiveEntitlement} from '../../hooks/useEntitlements';
import {useSaveLimit} from '../../hooks/useProAccess';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {formatCalendarDate, toCalendarDate} from '../../utils/calendarDate';

/** Two lines that describe the user's plan. */
export function usePlanSummary(): {title: string; detail: string} {
  const {t} = useTranslation();
  const source = useCurrentUser().pro_source;
  const entitlement = useActiveEntitlement();
  const {savedCount, limit} = useSaveLimit();
  const {isLoading, error} = useSavedPlaces();

  if (limit !== null && (isLoading || error)) {
    return {
      title: t('pro.summary.freeUncounted', {limit}),
      detail: t('pro.summary.freeDetail'),
    };
  }
  if (limit !== null) {
    return savedCount > limit
      ? {
          title: t('pro.summary.overLimit', {savedCount}),
          detail: t('pro.summary.overLimitDetail'),
        }
      : {
          title: t('pro.summary.free', {savedCount, limit}),
          detail: t('pro.summary.freeDetail'),
        };
  }

  const title = t(`pro.summary.pro.${source}`);
  if (!entitlement?.expires_at) {
    return {title, detail: t('pro.benefits.saves')};
  }
  const date = formatCalendarDate(
    toCalendarDate(new Date(entitlement.expires_at)),
  );
  return {
    title,
    detail: entitlement.will_renew
      ? t('pro.summary.renews', {date})
      : t('pro.summary.ends', {date}),
  };
}
