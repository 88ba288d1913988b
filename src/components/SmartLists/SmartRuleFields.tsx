import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {zCategory} from '../../types/api/zod.gen';
import type {SmartRules} from '../../types/filters';
import {convertToMeters, formatDistance} from '../../utils/distance';
import {ChoiceChips} from '../Filters/ChoiceChips';
import {PlaceRuleFields} from '../Filters/PlaceRuleFields';
import {RatingLimitSlider} from '../Filters/RatingLimitSlider';
import {Section, SectionLabel, SegmentedControl} from '../shared';

/** In miles or kilometers, so that the labels are round in every locale. */
const RADIUS_OPTIONS = [0.5, 1, 2, 5, 10, 25];

interface SmartRuleFieldsProps {
  rules: SmartRules;
  onChange: (changes: Partial<SmartRules>) => void;
}

export function SmartRuleFields({rules, onChange}: SmartRuleFieldsProps) {
  const {t} = useTranslation();
  const {savedPlaces} = useSavedPlaces();
  const selectedRadii = rules.radius_m === null ? [] : [rules.radius_m];
  // A radius that was chosen in other units is none of the presets.
  const radiusOptions = RADIUS_OPTIONS.map(convertToMeters)
    .concat(selectedRadii)
    .sort((a, b) => a - b);

  return (
    <>
      <Section label={t('smartLists.form.status')}>
        <SegmentedControl
          options={[
            {value: 'any', label: t('smartLists.form.anyStatus')},
            {value: 'wishlist', label: t('tabs.wishlist')},
            {value: 'visited', label: t('tabs.visited')},
          ]}
          value={rules.status ?? 'any'}
          onChange={value => onChange({status: value === 'any' ? null : value})}
        />
      </Section>
      <View>
        <SectionLabel label={t('filters.rating')} />
        <RatingLimitSlider
          limit="minRating"
          value={rules.min_rating}
          onChange={rating => onChange({min_rating: rating})}
        />
      </View>
      <Section label={t('smartLists.form.distance')}>
        <ChoiceChips
          options={radiusOptions}
          value={selectedRadii}
          onChange={radii => onChange({radius_m: radii.at(-1) ?? null})}
          getKey={radius => formatDistance(radius)}
          getChoice={radius => ({label: formatDistance(radius)})}
        />
      </Section>
      <PlaceRuleFields
        savedPlaces={savedPlaces}
        otherCategories={zCategory.options}
        rules={rules}
        onChange={onChange}
      />
    </>
  );
}
