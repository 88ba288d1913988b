import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {
  useSmartListMatches,
  useSmartLists,
  type SmartList,
} from '../../hooks/useSmartLists';
import {spacing} from '../../theme';
import type {SmartRules} from '../../types/filters';
import {sortSavedPlaces, type SortOrder} from '../../utils/sorting';
import {SavedPlaceRow} from '../SavedPlaces/SavedPlaceRow';
import {SavedPlacesBoundary} from '../SavedPlaces/SavedPlacesBoundary';
import {
  Button,
  EmptyState,
  IconButton,
  ItemList,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';
import {ReadOnlyBanner} from '../Tags/ReadOnlyBanner';
import {NoSmartListMatches} from './NoSmartListMatches';
import {SmartListSummary} from './SmartListSummary';
import {useSmartListActions} from './useSmartListActions';

function getSortOrder(rules: SmartRules): SortOrder {
  if (rules.radius_m !== null) {
    return 'distance';
  }
  return rules.min_rating === null ? 'dateAdded' : 'rating';
}

export function SmartListScreen({route}: StaticScreenProps<{listId: string}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {smartLists} = useSmartLists();
  const list = smartLists.find(({id}) => id === route.params.listId);

  return (
    <Screen>
      {list ? (
        <SmartListContent list={list} />
      ) : (
        <>
          <StackHeader />
          <EmptyState
            icon="auto-fix"
            tone="neutral"
            title={t('smartLists.missingTitle')}
            action={{
              label: t('lists.title'),
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        </>
      )}
    </Screen>
  );
}

function SmartListContent({list}: {list: SmartList}) {
  const {t} = useTranslation();
  const {refresh} = useSavedPlaces();
  const {editAction, requestDeletion} = useSmartListActions(list);
  const result = useSmartListMatches(list.smart_rules, {prompt: true});
  const {matches, position} = result;
  const order = getSortOrder(list.smart_rules);
  const sortedMatches = useMemo(
    () => sortSavedPlaces(matches ?? [], order, position),
    [matches, order, position],
  );
  const summary = <SmartListSummary list={list} result={result} />;

  return (
    <>
      <StackHeader
        actions={
          <>
            <IconButton
              icon="trash-can-outline"
              label={t('lists.detail.delete')}
              variant="plain"
              color="textSecondary"
              onPress={requestDeletion}
            />
            <Button variant="tinted" size="small" {...editAction} />
          </>
        }
      />
      <ReadOnlyBanner feature="smartLists" message={t('smartLists.readOnly')} />
      <SavedPlacesBoundary>
        {sortedMatches.length > 0 ? (
          <ItemList
            data={sortedMatches}
            keyExtractor={savedPlace => savedPlace.place.id}
            renderItem={({item}) => (
              <SavedPlaceRow savedPlace={item} position={position} />
            )}
            ListHeaderComponent={summary}
            onRefresh={refresh}
          />
        ) : (
          <ScrollContent isFullBleed>
            <View style={styles.summary}>{summary}</View>
            <NoSmartListMatches result={result} editAction={editAction} />
          </ScrollContent>
        )}
      </SavedPlacesBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.gutter},
});
