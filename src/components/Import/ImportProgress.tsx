import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {ImportSummary} from '../../types/api';
import {AppText, Banner, EmptyState, ProgressBar} from '../shared';

interface ImportProgressProps {
  summary: ImportSummary;
  /** Why the latest poll failed. Polling continues. */
  errorMessage?: string;
}

export function ImportProgress({summary, errorMessage}: ImportProgressProps) {
  const {t} = useTranslation();
  const {processed_row_count: value, row_count: max} = summary;

  return (
    <EmptyState
      icon="map-search-outline"
      title={t('imports.progress.title')}
      message={t('imports.progress.message')}>
      <View style={styles.progress}>
        <ProgressBar
          label={t('imports.progress.title')}
          value={value}
          max={max}
        />
        <AppText variant="label" color="textSecondary" align="center">
          {max === 0
            ? t('imports.progress.reading')
            : t('imports.progress.count', {value, max})}
        </AppText>
        {!!errorMessage && <Banner isRounded message={errorMessage} />}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: spacing.sm},
});
