import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../shared';

/** The row of Settings that opens Import. */
export function ImportRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('imports.title')}
      icon="tray-arrow-down"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
