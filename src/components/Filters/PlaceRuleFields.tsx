import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useTags} from '../../hooks/useTags';
import {categoryStyles} from '../../theme';
import type {SmartRules} from '../../types/filters';
import type {Category, SavedPlace} from '../../types/models';
import {
  getCityKey,
  getCityLabel,
  listCategories,
  listCities,
} from '../../utils/placeGroups';
import {AppText, Section} from '../shared';
import {TagChoices} from '../Tags/TagChoices';
import {ChoiceChips} from './ChoiceChips';

type PlaceRules = Partial<
  Pick<SmartRules, 'categories' | 'tag_ids' | 'cities'>
>;

interface PlaceRuleFieldsProps {
  /** The source of the categories and cities on offer. */
  savedPlaces: readonly SavedPlace[];
  /** Offered after the categories of `savedPlaces`. */
  otherCategories?: readonly Category[];
  rules: PlaceRules;
  onChange: (changes: PlaceRules) => void;
}

/** The category, tag and city rules of the Filters sheet and the Smart List editor. */
export function PlaceRuleFields({
  savedPlaces,
  otherCategories = [],
  rules: {categories = [], tag_ids: tagIds = [], cities = []},
  onChange,
}: PlaceRuleFieldsProps) {
  const {t} = useTranslation();
  const {tags} = useTags();
  const usedCategories = useMemo(
    () => listCategories(savedPlaces),
    [savedPlaces],
  );
  const usedCities = useMemo(() => listCities(savedPlaces), [savedPlaces]);
  const allCities = [...usedCities, ...cities];

  return (
    <>
      <Section label={t('filters.category')}>
        <ChoiceChips
          options={[...usedCategories, ...otherCategories]}
          value={categories}
          onChange={value => onChange({categories: value})}
          getChoice={category => ({
            label: t(`categories.${category}`),
            icon: categoryStyles[category].icon,
          })}
        />
      </Section>
      <Section label={t('tags.title')}>
        {tags.length + tagIds.length > 0 ? (
          <TagChoices
            value={tagIds}
            onChange={value => onChange({tag_ids: value})}
          />
        ) : (
          <AppText color="textSecondary">{t('filters.noTags')}</AppText>
        )}
      </Section>
      <Section label={t('filters.city')}>
        {allCities.length > 0 ? (
          <ChoiceChips
            options={usedCities}
            value={cities}
            onChange={value => onChange({cities: value})}
            getKey={getCityKey}
            getChoice={city => ({
              label: getCityLabel(city, allCities),
              icon: 'map-marker-outline',
            })}
          />
        ) : (
          <AppText color="textSecondary">{t('filters.noCities')}</AppText>
        )}
      </Section>
    </>
  );
}
