import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {ImportGroup, ImportResponse, RowDecision} from '../../types/api';
import {createDecision, type ReviewRow} from '../../utils/importSelection';
import {
  AppText,
  Banner,
  Button,
  ItemList,
  ScreenFooter,
  SectionLabel,
} from '../shared';
import {GROUPS, GroupTabs} from './GroupTabs';
import {ImportItemCard} from './ImportItemCard';
import {ImportNotices} from './ImportNotices';
import {useImportSelection, type ImportSelection} from './useImportSelection';

interface ImportReviewProps {
  review: ImportResponse;
  isSaving: boolean;
  errorMessage?: string;
  onConfirm: (rows: RowDecision[]) => void;
}

export function ImportReview({
  review,
  isSaving,
  errorMessage,
  onConfirm,
}: ImportReviewProps) {
  const {t} = useTranslation();
  const selection = useImportSelection(review.items);
  const listRows = (group: ImportGroup) =>
    selection.rows.filter(row => row.item.group === group);
  const [shownGroup, setShownGroup] = useState(
    () => GROUPS.find(group => listRows(group).length > 0) ?? 'matched',
  );
  const shownRows = listRows(shownGroup);
  const {newSaveCount, selectedRows} = selection;

  return (
    <>
      <ItemList
        data={shownRows}
        keyExtractor={row => String(row.item.index)}
        renderItem={({item}) => (
          <ImportItemCard row={item} selection={selection} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <GroupTabs
              value={shownGroup}
              countRows={group => listRows(group).length}
              onChange={setShownGroup}
            />
            <ImportNotices notices={review.notices} />
            <LimitBanner selection={selection} />
            <AppText variant="secondary" color="textSecondary">
              {shownRows.length > 0
                ? t(`imports.groups.${shownGroup}.hint`)
                : t('imports.review.emptyGroup')}
            </AppText>
            <GroupActions rows={shownRows} selection={selection} />
          </View>
        }
      />
      <ScreenFooter errorMessage={errorMessage}>
        <Button
          label={
            newSaveCount === 0 && selectedRows.length > 0
              ? t('imports.review.update')
              : t('imports.review.save', {count: newSaveCount})
          }
          disabled={selectedRows.length === 0}
          isLoading={isSaving}
          onPress={() => onConfirm(selectedRows.map(createDecision))}
        />
      </ScreenFooter>
    </>
  );
}

function LimitBanner({selection}: {selection: ImportSelection}) {
  const {t} = useTranslation();
  const {isOverCapacity, capacity, requestUpgrade} = selection;
  if (!isOverCapacity) {
    return null;
  }
  return (
    <Banner
      isRounded
      icon="lock-outline"
      message={t('imports.limit.room', {count: capacity})}
      action={{label: t('imports.limit.upgrade'), onPress: requestUpgrade}}
    />
  );
}

interface GroupActionsProps {
  rows: ReviewRow[];
  selection: ImportSelection;
}

function GroupActions({rows, selection}: GroupActionsProps) {
  const {t} = useTranslation();
  const undecidedRows = rows.filter(row => row.place === undefined);
  const selectedCount = rows.filter(selection.isSelected).length;

  function getAction() {
    if (undecidedRows.length > 0) {
      return {
        label: t('imports.review.keepAll'),
        onPress: () => selection.choosePlace(undecidedRows, null),
      };
    }
    return selectedCount > 0
      ? {
          label: t('imports.review.selectNone'),
          onPress: () => selection.deselectRows(rows),
        }
      : {
          label: t('imports.review.selectAll'),
          onPress: () => selection.selectRows(rows),
        };
  }

  return (
    rows.length > 0 && (
      <SectionLabel
        label={t('imports.review.selected', {total: selectedCount})}
        action={getAction()}
      />
    )
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingVertical: spacing.md},
});
