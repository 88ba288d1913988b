import {useTranslation} from 'react-i18next';
import type {SortOrder} from '../../utils/sorting';
import {Chip, openActionMenu, type IconName} from '../shared';

const SORT_OPTIONS: {order: SortOrder; icon: IconName}[] = [
  {order: 'dateAdded', icon: 'clock-outline'},
  {order: 'rating', icon: 'star-outline'},
  {order: 'name', icon: 'sort-alphabetical-variant'},
  {order: 'distance', icon: 'map-marker-outline'},
];

interface SortChipProps {
  value: SortOrder;
  onChange: (order: SortOrder) => void;
}

export function SortChip({value, onChange}: SortChipProps) {
  const {t} = useTranslation();
  const label = t(`savedPlaces.sort.${value}`);

  function openSortMenu() {
    openActionMenu({
      title: t('savedPlaces.sort.title'),
      actions: SORT_OPTIONS.map(({order, icon}) => ({
        label: t(`savedPlaces.sort.${order}`),
        description:
          order === 'distance'
            ? t('savedPlaces.sort.distanceDescription')
            : undefined,
        icon,
        isSelected: order === value,
        onPress: () => onChange(order),
      })),
    });
  }

  return (
    <Chip
      label={label}
      aria-label={t('savedPlaces.sort.label', {order: label})}
      icon="swap-vertical"
      onPress={openSortMenu}
    />
  );
}
