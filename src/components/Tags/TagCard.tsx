import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useProAccess} from '../../hooks/useProAccess';
import {spacing} from '../../theme';
import type {Tag} from '../../types/filters';
import {AppText, Card, Icon} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {openTagForm} from './TagForm';
import {TagSwatch} from './TagSwatch';

export function TagCard({tag, placeCount}: {tag: Tag; placeCount: number}) {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();

  return (
    <Card
      style={styles.card}
      onPress={() => requirePro('tags', () => openTagForm({tag}))}>
      <TagSwatch color={tag.color} icon="tag" />
      <View style={styles.lines}>
        <AppText variant="rowTitle">{tag.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('tags.placeCount', {count: placeCount})}
        </AppText>
        <SyncMarker entityId={tag.id} />
      </View>
      <Icon
        name={isPro ? 'pencil-outline' : 'lock-outline'}
        color="textSecondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
});
