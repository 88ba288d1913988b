import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {categoryStyles} from '../../theme';
import {zCategory} from '../../types/api/zod.gen';
import type {Category} from '../../types/models';
import {Chip, ChipGroup, Section} from '../shared';

const COMMON_CATEGORIES: Category[] = ['restaurant', 'cafe', 'bar', 'bakery'];

interface CategoryInputProps {
  value: Category;
  onChange(category: Category): void;
}

/** Shows the common categories and the selected one, and all of them on request. */
export function CategoryInput({value, onChange}: CategoryInputProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const categories = isExpanded
    ? zCategory.options
    : [...new Set([...COMMON_CATEGORIES, value])];

  return (
    <Section label={t('customPlace.category')}>
      <ChipGroup>
        {categories.map(category => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            icon={categoryStyles[category].icon}
            isSelected={category === value}
            onPress={() => {
              onChange(category);
              setIsExpanded(false);
            }}
          />
        ))}
        {!isExpanded && (
          <Chip
            label={t('customPlace.moreCategories')}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Section>
  );
}
