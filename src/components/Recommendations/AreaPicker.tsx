import {useTranslation} from 'react-i18next';
import {categoryStyles} from '../../theme';
import {zCategory} from '../../types/api/zod.gen';
import type {Category} from '../../types/models';
import {formatDistance} from '../../utils/distance';
import {AreaChip, type AreaChipProps} from '../Search/AreaChip';
import {Chip, ChipGroup, openActionMenu, Section} from '../shared';

export const RADIUS_OPTIONS_METERS = [1000, 3000, 10_000, 30_000];

interface AreaPickerProps extends AreaChipProps {
  radiusMeters: number;
  category: Category | undefined;
  onRadiusChange(radiusMeters: number): void;
  onCategoryChange(category: Category | undefined): void;
}

export function AreaPicker({
  radiusMeters,
  category,
  onRadiusChange,
  onCategoryChange,
  ...areaChipProps
}: AreaPickerProps) {
  const {t} = useTranslation();
  const getRadiusLabel = (meters: number) =>
    t('recommendations.radius', {distance: formatDistance(meters)});
  const getCategoryLabel = (option: Category | undefined) =>
    option ? t(`categories.${option}`) : t('recommendations.anyCategory');

  function openRadiusMenu(): void {
    openActionMenu({
      title: t('recommendations.radiusTitle'),
      actions: RADIUS_OPTIONS_METERS.map(meters => ({
        label: getRadiusLabel(meters),
        isSelected: meters === radiusMeters,
        onPress: () => onRadiusChange(meters),
      })),
    });
  }

  function openCategoryMenu(): void {
    openActionMenu({
      title: t('recommendations.categoryTitle'),
      actions: [undefined, ...zCategory.options].map(option => ({
        label: getCategoryLabel(option),
        icon: option ? categoryStyles[option].icon : 'asterisk',
        isSelected: option === category,
        onPress: () => onCategoryChange(option),
      })),
    });
  }

  return (
    <Section label={t('recommendations.where')}>
      <ChipGroup>
        <AreaChip {...areaChipProps} />
        <Chip
          label={getRadiusLabel(radiusMeters)}
          icon="chevron-down"
          onPress={openRadiusMenu}
        />
        <Chip
          label={getCategoryLabel(category)}
          icon="chevron-down"
          isSelected={category !== undefined}
          onPress={openCategoryMenu}
        />
      </ChipGroup>
    </Section>
  );
}
