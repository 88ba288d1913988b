import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SmartList, SmartListMatches} from '../../hooks/useSmartLists';
import {useTags} from '../../hooks/useTags';
import {spacing} from '../../theme';
import {
  AppText,
  Banner,
  Chip,
  ChipGroup,
  ContextLine,
  joinDetails,
} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {useRuleSummary} from './useRuleSummary';

interface SmartListSummaryProps {
  list: SmartList;
  result: SmartListMatches;
}

/** The top of a Smart List's screen: name, rules, and anything that limits its matches. */
export function SmartListSummary({
  list,
  result: {matches, status},
}: SmartListSummaryProps) {
  const {t} = useTranslation();
  const {tags, isLoading, error} = useTags();
  const rules = list.smart_rules;
  const descriptions = useRuleSummary(rules);
  const hasDeletedTag =
    !isLoading &&
    !error &&
    rules.tag_ids.some(tagId => !tags.some(({id}) => id === tagId));
  const isPositionStale =
    rules.radius_m !== null &&
    matches !== null &&
    (status === 'denied' || status === 'unavailable');

  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="detailTitle">
        {list.name}
      </AppText>
      <ContextLine
        icon="auto-fix"
        text={joinDetails(
          t('smartLists.privateLabel'),
          matches && t('lists.placeCount', {count: matches.length}),
        )}
      />
      <SyncMarker entityId={list.id} />
      <ChipGroup>
        {descriptions.map(({icon, text}) => (
          <Chip key={icon} icon={icon} label={text} />
        ))}
      </ChipGroup>
      {hasDeletedTag && (
        <Banner
          isRounded
          icon="tag-off-outline"
          message={t('smartLists.deletedTag')}
        />
      )}
      {isPositionStale && (
        <Banner
          isRounded
          icon="map-marker-off-outline"
          message={t('smartLists.location.lastKnown')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingVertical: spacing.gutter},
});
