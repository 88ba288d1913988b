import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../shared';

export function AddFriendButton({variant}: {variant?: 'plain'}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="account-plus-outline"
      label={t('friends.add.title')}
      variant={variant}
      onPress={() => navigation.navigate('AddFriend', {})}
    />
  );
}
