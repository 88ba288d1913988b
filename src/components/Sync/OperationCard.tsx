import {useTranslation} from 'react-i18next';

import {useSyncEngine} from '../../hooks/useAuth';
import {getOperationStatus, type Operation} from '../../sync/operation';
import {getOperationDefinition} from '../../sync/registry';
import {UpgradeButton} from '../Pro/UpgradeButton';
import {askConfirmation, Button, ContextLine, showSaveFailure} from '../shared';
import {ChangeCard, TypedText} from './ChangeCard';

interface OperationCardProps {
  operation: Operation;
  /** True if it waits for the user's decision on an earlier operation. */
  isBlocked: boolean;
}

export function OperationCard({operation, isBlocked}: OperationCardProps) {
  const {t} = useTranslation();
  const engine = useSyncEngine();
  const {id, type, payload, lastError} = operation;
  const description = getOperationDefinition(type).describe(payload, t);
  const status = getOperationStatus(operation);
  const reason = isBlocked
    ? t('sync.unsent.blocked')
    : (lastError?.message ?? t('sync.waiting'));

  function retryOperation(): void {
    const retry =
      status === 'rejected' ? engine.reapplyOperation(id) : engine.retryNow();
    retry.catch(showSaveFailure);
  }

  async function discardOperation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.unsent.discardTitle'),
      message: t('sync.unsent.discardMessage', {title: description.title}),
      confirmLabel: t('sync.unsent.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await engine.discardOperation(id).catch(showSaveFailure);
    }
  }

  return (
    <ChangeCard
      title={description.title}
      subtitle={description.action}
      actions={
        <>
          <UpgradeButton operation={operation} />
          {!isBlocked && (
            <Button
              label={t('common.retry')}
              icon="refresh"
              variant="tinted"
              size="small"
              onPress={retryOperation}
            />
          )}
          <Button
            label={t('sync.unsent.discard')}
            variant="secondary"
            size="small"
            onPress={discardOperation}
          />
        </>
      }>
      {description.texts?.map(
        (text, index) => !!text && <TypedText key={index} text={text} />,
      )}
      <ContextLine
        icon={
          status === 'pending' ? 'cloud-upload-outline' : 'alert-circle-outline'
        }
        tone={status === 'pending' ? 'neutral' : 'error'}
        text={reason}
        numberOfLines={0}
      />
    </ChangeCard>
  );
}
