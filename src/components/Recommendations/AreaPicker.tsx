import {useTranslation} from 'react-i18next';
import {categoryStyles} from '../../theme';
import {zCategory} from '../../types/api/zod.gen';
import type {Category} from '../../types/models';
import {convertToMeters, formatDistance} from '../../utils/distance';
import {AreaChip, type AreaChipProps} from '../Search/AreaChip';
import {Chip, ChipBar, openActionMenu, Section} from '../shared';

/** In miles or kilometers, so that the labels are round in every locale. */
export const RADIUS_OPTIONS = [1, 3, 10, 30];

interface AreaPickerProps extends AreaChipProps {
  radius: number;
  category: Category | undefined;
  onRadiusChange(radius: number): void;
  onCategoryChange(category: Category | undefined): void;
}

export function AreaPicker({
  radius,
  category,
  onRadiusChange,
  onCategoryChange,
  ...areaChipProps
}: AreaPickerProps) {
  const {t} = useTranslation();
  const getRadiusLabel = (option: number) =>
    t('recommendations.radius', {
      distance: formatDistance(convertToMeters(option)),
    });
  const getCategoryLabel = (option: Category | undefined) =>
    option ? t(`categories.${option}`) : t('recommendations.anyCategory');

  function openRadiusMenu(): void {
    openActionMenu({
      title: t('recommendations.radiusTitle'),
      actions: RADIUS_OPTIONS.map(option => ({
        label: getRadiusLabel(option),
        isSelected: option === radius,
        onPress: () => onRadiusChange(option),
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
      <ChipBar isInsideGutter>
        <AreaChip {...areaChipProps} />
        <Chip
          label={formatDistance(convertToMeters(radius))}
          aria-label={getRadiusLabel(radius)}
          icon="chevron-down"
          onPress={openRadiusMenu}
        />
        <Chip
          label={getCategoryLabel(category)}
          icon="chevron-down"
          isSelected={category !== undefined}
          onPress={openCategoryMenu}
        />
      </ChipBar>
    </Section>
  );
}
