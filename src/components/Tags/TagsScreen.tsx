import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useProAccess} from '../../hooks/useProAccess';
import {useSavedPlaces} from '../../hooks/useSavedPlaces';
import {useTags} from '../../hooks/useTags';
import {spacing} from '../../theme';
import {countPlacesByTag} from '../../utils/tags';
import {
  Button,
  EmptyState,
  ErrorState,
  ItemList,
  Screen,
  SkeletonList,
  StackHeader,
} from '../shared';
import {ReadOnlyBanner} from './ReadOnlyBanner';
import {TagCard} from './TagCard';
import {openTagForm} from './TagForm';

export function TagsScreen() {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();
  const {tags, isLoading, error, refresh} = useTags();
  const {savedPlaces} = useSavedPlaces();
  const placeCounts = useMemo(
    () => countPlacesByTag(savedPlaces),
    [savedPlaces],
  );
  const newTagAction = {
    label: t('tags.new'),
    icon: isPro ? 'plus' : 'lock-outline',
    onPress: () => requirePro('tags', openTagForm),
  } as const;

  function renderContent() {
    if (isLoading) {
      return <SkeletonList rowCount={4} style={styles.list} />;
    }
    if (error) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (tags.length === 0) {
      return (
        <EmptyState
          icon="tag-multiple-outline"
          title={t('tags.emptyTitle')}
          message={t('tags.emptyMessage')}
          action={newTagAction}
        />
      );
    }
    return (
      <ItemList
        data={tags}
        keyExtractor={tag => tag.id}
        renderItem={({item: tag}) => (
          <TagCard tag={tag} placeCount={placeCounts.get(tag.id) ?? 0} />
        )}
        ListHeaderComponent={<View style={styles.list} />}
        onRefresh={refresh}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('tags.title')}
        actions={
          tags.length > 0 && (
            <Button variant="tinted" size="small" {...newTagAction} />
          )
        }
      />
      {tags.length > 0 && (
        <ReadOnlyBanner feature="tags" message={t('tags.readOnly')} />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {paddingTop: spacing.gutter}});
