import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../shared';

export function BlockedUsersRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('moderation.blocked.title')}
      icon="cancel"
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
