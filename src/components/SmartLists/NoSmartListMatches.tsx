import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import type {SmartListMatches} from '../../hooks/useSmartLists';
import {EmptyState, SkeletonList, type ButtonProps} from '../shared';

/** Says why a Smart List shows no place: nothing matches, or the position is unknown. */
export function NoSmartListMatches({
  result: {matches, status},
  editAction,
}: {
  result: SmartListMatches;
  editAction: ButtonProps;
}) {
  const {t} = useTranslation();
  const {links} = usePlatform();

  if (matches) {
    return (
      <EmptyState
        icon="auto-fix"
        title={t('smartLists.emptyTitle')}
        message={t('smartLists.emptyMessage')}
        action={{
          ...editAction,
          label: t('smartLists.changeRules'),
          variant: 'secondary',
        }}
      />
    );
  }
  if (status === 'locating' || status === 'located') {
    return <SkeletonList rowCount={4} />;
  }
  return (
    <EmptyState
      icon="map-marker-off-outline"
      tone="warning"
      title={t('smartLists.location.needed')}
      message={t(`smartLists.location.${status}Message`)}
      action={
        status === 'denied'
          ? {
              label: t('smartLists.location.openSettings'),
              onPress: () => links.openSettings(),
            }
          : undefined
      }
    />
  );
}
