import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOperations} from '../../hooks/useSyncStatus';
import {ExportRow} from '../Export/ExportRow';
import {ImportRow} from '../Import/ImportRow';
import {ListRow, SectionLabel} from '../shared';

export function DataSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unsentCount = useOperations().length;

  return (
    <>
      <SectionLabel isInset label={t('settings.data.title')} />
      <ImportRow />
      <ExportRow />
      <ListRow
        title={t('settings.data.unsentChanges')}
        icon="cloud-upload-outline"
        value={t('settings.data.unsentCount', {count: unsentCount})}
        onPress={() => navigation.navigate('UnsentChanges')}
      />
    </>
  );
}
