import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useTags} from '../../hooks/useTags';
import type {SmartRules} from '../../types/filters';
import {formatDistance} from '../../utils/distance';
import type {IconName} from '../shared';

interface RuleDescription {
  icon: IconName;
  text: string;
}

function joinAlternatives(names: string[], t: TFunction): string | undefined {
  const [first, second] = names;
  if (names.length > 2) {
    const count = names.length - 1;
    return t('smartLists.rules.manyAlternatives', {first, count});
  }
  return second ? t('smartLists.rules.alternatives', {first, second}) : first;
}

function describeMinRating(rating: number, t: TFunction): string {
  return rating === 10
    ? t('smartLists.rules.topRating')
    : t('smartLists.rules.minRating', {rating});
}

/** Returns one description per rule that is set, and never an empty array. */
export function useRuleSummary(rules: SmartRules): RuleDescription[] {
  const {t} = useTranslation();
  const {tags} = useTags();
  const {status, min_rating: minRating, radius_m: radius} = rules;
  const categoryNames = rules.categories.map(category =>
    t(`categories.${category}`),
  );
  const tagNames = rules.tag_ids.map(
    tagId => tags.find(({id}) => id === tagId)?.name ?? t('tags.deleted'),
  );
  const cityNames = rules.cities.map(city => city.name);

  const candidates: {icon: IconName; text?: string | 0 | null}[] = [
    {icon: 'bookmark-outline', text: status && t(`tabs.${status}`)},
    {icon: 'shape-outline', text: joinAlternatives(categoryNames, t)},
    {icon: 'tag-outline', text: joinAlternatives(tagNames, t)},
    {icon: 'map-marker-outline', text: joinAlternatives(cityNames, t)},
    {icon: 'star-outline', text: minRating && describeMinRating(minRating, t)},
    {
      icon: 'map-marker-radius-outline',
      text:
        radius &&
        t('smartLists.rules.radius', {distance: formatDistance(radius)}),
    },
  ];
  const descriptions = candidates.flatMap(({icon, text}) =>
    text ? [{icon, text}] : [],
  );
  return descriptions.length > 0
    ? descriptions
    : [{icon: 'bookmark-outline', text: t('smartLists.rules.none')}];
}
