import {useTranslation} from 'react-i18next';
import {
  useDeleteImportedText,
  useImportedTexts,
} from '../../hooks/useImportedTexts';
import type {Place} from '../../types/models';
import {AppText, askConfirmation, Section, showSaveFailure} from '../shared';

export function ImportedTexts({place}: {place: Place}) {
  const {t} = useTranslation();
  const importedTexts = useImportedTexts(place.id);
  const deleteText = useDeleteImportedText();

  async function confirmDeletion(textId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('placeDetail.importedText.deleteTitle'),
      message: t('placeDetail.importedText.deleteMessage'),
      confirmLabel: t('placeDetail.importedText.confirmDelete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteText(place, textId).catch(showSaveFailure);
    }
  }

  return importedTexts.map(({id, text}) => (
    <Section
      key={id}
      label={t('placeDetail.importedText.label')}
      action={{
        label: t('placeDetail.importedText.delete'),
        onPress: () => confirmDeletion(id),
      }}>
      <AppText selectable>{text}</AppText>
    </Section>
  ));
}
