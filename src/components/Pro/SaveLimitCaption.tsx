import {useTranslation} from 'react-i18next';
import {useSaveLimit} from '../../hooks/useProAccess';
import {AppText} from '../shared';

/** A free user's usage, shown below the button that saves a new place. */
export function SaveLimitCaption() {
  const {t} = useTranslation();
  const {savedCount, limit, isFull} = useSaveLimit();

  if (limit === null) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={isFull ? 'warning' : 'textSecondary'}
      align="center">
      {isFull
        ? t('pro.usage.full', {limit})
        : t('pro.usage.partial', {savedCount, limit})}
    </AppText>
  );
}
