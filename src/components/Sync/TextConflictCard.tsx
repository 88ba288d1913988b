import {useTranslation} from 'react-i18next';

import {
  useDismissReplacedText,
  useRestoreReplacedText,
  type TextConflict,
} from '../../hooks/useTextConflicts';
import {formatCalendarDate} from '../../utils/calendarDate';
import {askConfirmation, Button, showSaveFailure} from '../shared';
import {ChangeCard, TypedText} from './ChangeCard';

export function TextConflictCard({conflict}: {conflict: TextConflict}) {
  const {t} = useTranslation();
  const restoreText = useRestoreReplacedText();
  const dismissText = useDismissReplacedText();
  const {replacedText, savedPlace, visit} = conflict;
  const currentText = visit ? visit.note : savedPlace[replacedText.field];

  async function resolveConflict(choice: 'restore' | 'dismiss'): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`sync.conflict.${choice}Title`),
      message: t(`sync.conflict.${choice}Message`),
      confirmLabel: t(`sync.conflict.${choice}`),
    });
    if (isConfirmed) {
      const applyChoice = choice === 'restore' ? restoreText : dismissText;
      await applyChoice(conflict).catch(showSaveFailure);
    }
  }

  return (
    <ChangeCard
      title={savedPlace.place.name}
      subtitle={
        visit
          ? t('sync.conflict.visitNote', {
              date: formatCalendarDate(visit.visited_on),
            })
          : t(`sync.conflict.${replacedText.field}`)
      }
      actions={
        <>
          <Button
            label={t('sync.conflict.dismiss')}
            variant="tinted"
            size="small"
            onPress={() => resolveConflict('dismiss')}
          />
          <Button
            label={t('sync.conflict.restore')}
            variant="secondary"
            size="small"
            onPress={() => resolveConflict('restore')}
          />
        </>
      }>
      {!!currentText && (
        <TypedText label={t('sync.conflict.current')} text={currentText} />
      )}
      <TypedText label={t('sync.conflict.replaced')} text={replacedText.text} />
    </ChangeCard>
  );
}
