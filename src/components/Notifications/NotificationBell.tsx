import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useUnreadCount} from '../../hooks/useNotifications';
// Not from the index, which imports this file through TabHeaderActions.
import {IconButton} from '../shared/IconButton';

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.title')}
      badgeCount={useUnreadCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
