import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStartImport} from '../../hooks/useImports';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {
  AppText,
  Button,
  ContextLine,
  Screen,
  ScreenFooter,
  ScrollContent,
  StackHeader,
} from '../shared';
import {ImportSteps} from './ImportSteps';
import {UnfinishedImports} from './UnfinishedImports';

export function ImportScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const upload = useStartImport();

  function chooseFile() {
    upload.mutate(undefined, {
      onSuccess(summary) {
        if (summary) {
          navigation.navigate('ImportReview', {importId: summary.id});
        }
      },
    });
  }

  return (
    <Screen>
      <StackHeader title={t('imports.title')} />
      <ScrollContent>
        <UnfinishedImports />
        <View style={styles.introduction}>
          <AppText role="heading" variant="detailTitle">
            {t('imports.start.title')}
          </AppText>
          <AppText color="textSecondary">{t('imports.start.message')}</AppText>
        </View>
        <ImportSteps />
        <AppText variant="secondary" color="textSecondary">
          {t('imports.start.limits')}
        </AppText>
      </ScrollContent>
      <ScreenFooter errorMessage={upload.error?.message}>
        {!isOnline && (
          <ContextLine
            icon="cloud-off-outline"
            text={t('imports.start.offline')}
          />
        )}
        <Button
          label={t('imports.start.chooseFile')}
          icon="file-upload-outline"
          disabled={!isOnline}
          isLoading={upload.isPending}
          onPress={chooseFile}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({introduction: {gap: spacing.xs}});
