import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformProvider';
import {useCurrentUser} from '../../hooks/useAuth';
import {showToast} from '../shared';

/** Returns the button that shares a link which opens Add friend on the user's handle. */
export function useInviteFriend() {
  const {t} = useTranslation();
  const {config, share} = usePlatform();
  const {handle} = useCurrentUser();

  async function shareInvitation() {
    try {
      await share.shareLink({
        url: `${config.publicUrl}/u/${handle}`,
        title: t('social.invite.action'),
        message: t('social.invite.message', {handle}),
      });
    } catch {
      showToast({message: t('social.invite.failed')});
    }
  }

  return {
    label: t('social.invite.action'),
    icon: 'share-variant-outline',
    onPress: shareInvitation,
  } as const;
}
