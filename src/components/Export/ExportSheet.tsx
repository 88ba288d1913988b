import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EXPORT_FILE_NAMES, useExport} from '../../hooks/useExport';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperations} from '../../hooks/useSyncStatus';
import {spacing} from '../../theme';
import {
  Banner,
  Button,
  ListRow,
  ProgressBar,
  Sheet,
  useCloseSheet,
} from '../shared';

export function ExportSheet() {
  const {t} = useTranslation();

  return (
    <Sheet
      title={t('dataExport.title')}
      subtitle={t('dataExport.subtitle')}
      isFullBleed
      footer={<ExportFooter />}>
      <ListRow
        icon="table"
        title={t('dataExport.csv.title')}
        subtitle={t('dataExport.csv.detail')}
      />
      <ListRow
        icon="code-json"
        title={t('dataExport.json.title')}
        subtitle={t('dataExport.json.detail')}
        hasDivider={false}
      />
    </Sheet>
  );
}

function ExportFooter() {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const isOnline = useIsOnline();
  const unsentCount = useOperations().length;
  const {isRunning, writtenCount, errorMessage, startExport} = useExport();
  const idleLabel = errorMessage ? t('common.retry') : t('dataExport.action');

  return (
    <View style={styles.footer}>
      {!isOnline && (
        <Banner
          isRounded
          icon="cloud-off-outline"
          message={t('dataExport.offline')}
        />
      )}
      {isOnline && !!errorMessage && (
        <Banner isRounded tone="error" message={errorMessage} />
      )}
      {isOnline && !errorMessage && unsentCount > 0 && (
        <Banner
          isRounded
          message={t('dataExport.unsent', {count: unsentCount})}
        />
      )}
      {isRunning && (
        <ProgressBar
          label={t('dataExport.running')}
          value={writtenCount}
          max={EXPORT_FILE_NAMES.length}
        />
      )}
      <Button
        label={isRunning ? t('dataExport.running') : idleLabel}
        icon={errorMessage ? 'refresh' : 'tray-arrow-up'}
        isLoading={isRunning}
        disabled={!isOnline}
        onPress={() => startExport(closeSheet)}
      />
    </View>
  );
}

const styles = StyleSheet.create({footer: {gap: spacing.md}});
