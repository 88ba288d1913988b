import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useUnfinishedImports} from '../../hooks/useImports';
import {Banner, Card, ListRow, Section} from '../shared';

export function UnfinishedImports() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Becoming enabled refetches, so the list is current after a review.
  const {data, error, refetch} = useUnfinishedImports({
    isEnabled: useIsFocused(),
  });

  if (!data?.length) {
    return (
      error && (
        <Banner
          isRounded
          message={t('imports.unfinished.unavailable')}
          action={{label: t('common.retry'), onPress: () => refetch()}}
        />
      )
    );
  }
  return (
    <Section label={t('imports.unfinished.title')}>
      <Card style={styles.card}>
        {data.map((summary, index) => (
          <ListRow
            key={summary.id}
            icon={
              summary.status === 'failed'
                ? 'file-alert-outline'
                : 'file-clock-outline'
            }
            title={summary.file_name}
            subtitle={t(`imports.unfinished.${summary.status}`, {
              count: summary.row_count - summary.confirmed_row_count,
            })}
            hasDivider={index < data.length - 1}
            onPress={() =>
              navigation.navigate('ImportReview', {importId: summary.id})
            }
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({card: {padding: 0}});
