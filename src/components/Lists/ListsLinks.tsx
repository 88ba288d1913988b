import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLists} from '../../hooks/useLists';
import {IconButton, ListRow} from '../shared';

/** Opens Lists from a tab's header. */
export function ListsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="format-list-bulleted"
      label={t('lists.title')}
      onPress={() => navigation.navigate('Lists')}
    />
  );
}

/** Opens Lists from Profile. */
export function ListsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lists} = useLists();
  return (
    <ListRow
      icon="format-list-bulleted"
      title={t('lists.title')}
      value={lists.length > 0 ? String(lists.length) : undefined}
      onPress={() => navigation.navigate('Lists')}
    />
  );
}
