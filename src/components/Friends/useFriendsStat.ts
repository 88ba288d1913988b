import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFriends} from '../../hooks/useFriends';
import type {Stat} from '../shared';

/** The Friends total of a StatsCard, which opens the full list. */
export function useFriendsStat(): Stat {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const friendCount = useFriends().data?.length;

  return {
    label: t('social.friendCount', {count: friendCount ?? 0}),
    value: friendCount,
    onPress: () => navigation.navigate('Friends'),
  };
}
