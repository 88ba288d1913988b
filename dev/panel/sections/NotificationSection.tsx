import {useMutation} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {createSocialBanner} from '../../../src/reminders/banners';
import type {PushStandIn} from '../../standIns/push';
import {useDevTools} from '../context';
import {useStoredTokens} from '../hooks';
import {PanelButton, PanelSection} from '../parts';

const MAX_DELAY_MS = 7 * 24 * 3_600_000;

export function NotificationSection({onOpenApp}: {onOpenApp(): void}) {
  const {devApi, platform, standIns} = useDevTools();
  const tokens = useStoredTokens();
  const pushFriendRequest = useMutation({
    mutationFn: () => devApi.receiveFriendRequest(tokens!.accessToken),
    onSuccess: notification =>
      platform.push.deliverMessage(createSocialBanner(notification)),
  });
  const deliverReminders = useMutation({
    mutationFn: async () => {
      standIns?.push.deliverScheduled(new Date(Date.now() + MAX_DELAY_MS));
      await devApi.deliverReviewReminders(tokens!.accessToken);
    },
  });

  if (!tokens) {
    return null;
  }
  return (
    <>
      <PanelSection
        title="Notifications"
        error={pushFriendRequest.error ?? deliverReminders.error}>
        <PanelButton
          label="Push a friend request"
          onPress={() => pushFriendRequest.mutate()}
        />
        <PanelButton
          label="Deliver review reminders"
          onPress={() => deliverReminders.mutate()}
        />
      </PanelSection>
      {standIns && (
        <NotificationTray push={standIns.push} onOpenApp={onOpenApp} />
      )}
    </>
  );
}

/** Stands in for the phone's notification centre. */
function NotificationTray({
  push,
  onOpenApp,
}: {
  push: PushStandIn;
  onOpenApp(): void;
}) {
  const {shown, scheduled, badgeCount} = useStore(push.state);
  return (
    <PanelSection
      title={`${shown.length} shown, ${scheduled.length} scheduled, badge ${badgeCount}`}>
      {shown.map(notification => (
        <PanelButton
          key={notification.id}
          label={`${notification.title}: ${notification.body}`}
          onPress={() => {
            onOpenApp();
            push.pressNotification(notification);
          }}
        />
      ))}
    </PanelSection>
  );
}
