import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** Returns the props of a button that opens Add friend. */
export function useAddFriendAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return {
    icon: 'account-plus-outline',
    label: t('friends.add.title'),
    onPress: () => navigation.navigate('AddFriend', {}),
  } as const;
}
