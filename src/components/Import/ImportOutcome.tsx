import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSaveLimit} from '../../hooks/useProAccess';
import {spacing} from '../../theme';
import type {ImportResult} from '../../types/api';
import {Banner, Button, EmptyState, joinDetails, ScreenFooter} from '../shared';
import {ImportNotices} from './ImportNotices';

interface ImportOutcomeProps {
  /** Undefined if the import was finished elsewhere, or the response was lost. */
  result: ImportResult | undefined;
  /** Returns to the rows that are still in the import. */
  onContinue: () => void;
}

export function ImportOutcome({result, onContinue}: ImportOutcomeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isFull, requireCapacity} = useSaveLimit();
  const remainingCount = result?.remaining_row_count ?? 0;

  function describeOtherCounts(): string {
    const keys = ['visit_count', 'list_count', 'tag_count'] as const;
    return joinDetails(
      ...keys.map(key =>
        result?.[key] ? t(`imports.result.${key}`, {count: result[key]}) : null,
      ),
    );
  }

  return (
    <>
      <EmptyState
        icon="check-bold"
        title={
          result?.saved_place_count
            ? t('imports.result.title', {count: result.saved_place_count})
            : t('imports.result.upToDate')
        }
        message={describeOtherCounts()}>
        <View style={styles.notices}>
          {remainingCount > 0 && (
            <Banner
              isRounded
              icon="file-clock-outline"
              message={t('imports.result.remaining', {count: remainingCount})}
              action={{
                label: t(
                  isFull ? 'imports.limit.upgrade' : 'imports.result.continue',
                ),
                onPress: () => requireCapacity(onContinue),
              }}
            />
          )}
          <ImportNotices notices={result?.notices ?? []} />
        </View>
      </EmptyState>
      <ScreenFooter>
        <Button
          label={t('common.done')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  notices: {alignSelf: 'stretch', gap: spacing.sm},
});
