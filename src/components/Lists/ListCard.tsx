import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useIsLargeText} from '../../theme';
import type {ListPreview} from '../../types/lists';
import {AppText, Card, Icon, joinDetails, type IconName} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';
import {ListCover} from './ListCover';

interface ListCardProps {
  preview: ListPreview;
  /** Precedes the number of places. */
  detail?: string;
  detailIcon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** Opens List detail. */
export function ListCard({
  preview,
  detail,
  detailIcon,
  trailing,
}: ListCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ListDetail', {listId: preview.id})}>
      {!isLargeText && <ListCover categories={preview.categories} />}
      <View style={styles.lines}>
        <AppText variant="rowTitle" numberOfLines={isLargeText ? 4 : 2}>
          {preview.name}
        </AppText>
        <View style={styles.details}>
          {detailIcon && (
            <Icon isInline name={detailIcon} size={14} color="textSecondary" />
          )}
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            style={styles.lines}>
            {joinDetails(
              detail,
              t('lists.placeCount', {count: preview.item_count}),
            )}
          </AppText>
        </View>
        <SyncMarker entityId={preview.id} />
      </View>
      {trailing || <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: 1},
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
