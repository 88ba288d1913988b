import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import {ListRow, openSheet} from '../shared';
import {ExportSheet} from './ExportSheet';

/** The settings row that opens the Export sheet, or the Paywall for a free user. */
export function ExportRow() {
  const {t} = useTranslation();
  const {isPro, requirePro} = useProAccess();

  return (
    <ListRow
      title={t('dataExport.title')}
      icon="tray-arrow-up"
      isLocked={!isPro}
      onPress={() => requirePro('export', () => openSheet(<ExportSheet />))}
    />
  );
}
