import {useTranslation} from 'react-i18next';
import {EmptyState} from '../shared';

export function NoFilterResults({onClear}: {onClear: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="tune-variant"
      title={t('filters.noResults.title')}
      message={t('filters.noResults.message')}
      action={{
        label: t('common.clear'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}
