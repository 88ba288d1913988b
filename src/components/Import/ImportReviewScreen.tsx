import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useConfirmImport,
  useDiscardImport,
  useImport,
} from '../../hooks/useImports';
import type {ImportResponse} from '../../types/api';
import {
  askConfirmation,
  EmptyState,
  HeaderIconButton,
  QueryContent,
  Screen,
  showToast,
  StackHeader,
} from '../shared';
import {ImportOutcome} from './ImportOutcome';
import {ImportProgress} from './ImportProgress';
import {ImportReview} from './ImportReview';

/** One import, from its progress through the review to the result. */
export function ImportReviewScreen({
  route,
}: StaticScreenProps<{importId: string}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {importId} = route.params;
  const query = useImport(importId);
  const confirmation = useConfirmImport(importId);
  const removal = useDiscardImport(importId);
  const isDeleted = query.error?.status === 404;
  const isDiscardable =
    !isDeleted &&
    !confirmation.data &&
    query.data &&
    query.data.status !== 'failed';

  function renderImport(review: ImportResponse) {
    if (review.status === 'processing') {
      return (
        <ImportProgress summary={review} errorMessage={query.error?.message} />
      );
    }
    if (review.status === 'failed') {
      return (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={t('imports.failed.title')}
          message={t('imports.failed.message', {cause: review.message})}
          action={{
            label: t('imports.failed.action'),
            isLoading: removal.isPending,
            onPress: () =>
              removal.mutate(undefined, {onSettled: () => navigation.goBack()}),
          }}
        />
      );
    }
    if (confirmation.data || review.confirmed_row_count === review.row_count) {
      return (
        <ImportOutcome
          result={confirmation.data}
          onContinue={confirmation.reset}
        />
      );
    }
    return (
      <ImportReview
        review={review}
        isSaving={confirmation.isPending}
        errorMessage={confirmation.error?.message}
        onConfirm={confirmation.mutate}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={query.data?.file_name ?? t('imports.title')}
        actions={isDiscardable && <DiscardButton importId={importId} />}
      />
      {isDeleted ? (
        <EmptyState
          icon="file-clock-outline"
          title={t('imports.expired.title')}
          message={t('imports.expired.message')}
          action={{
            label: t('imports.expired.action'),
            onPress: () => navigation.goBack(),
          }}
        />
      ) : (
        <QueryContent query={query} skeleton="card">
          {renderImport}
        </QueryContent>
      )}
    </Screen>
  );
}

function DiscardButton({importId}: {importId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const removal = useDiscardImport(importId);

  async function discardImport() {
    const isConfirmed = await askConfirmation({
      title: t('imports.discard.title'),
      message: t('imports.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, {
        onSuccess: () => navigation.goBack(),
        onError: ({message}) => showToast({message}),
      });
    }
  }

  return (
    <HeaderIconButton
      icon="trash-can-outline"
      label={t('imports.discard.action')}
      disabled={removal.isPending}
      onPress={discardImport}
    />
  );
}
