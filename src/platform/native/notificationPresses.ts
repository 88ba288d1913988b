import {Platform} from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type {Unsubscribe} from '../common';
import {createBufferedEmitter} from '../emitter';
import type {PushData} from '../push';
import {toPushData} from './pushData';

interface NotificationPresses {
  subscribe(listener: (data: PushData) => void): Unsubscribe;
  /** Allows another press of `id`, after a notification with that id has been created again. */
  resetPress(id: string): void;
}

/** Merges the library's foreground, background and cold-start reports into one stream. */
export function observeNotificationPresses(): NotificationPresses {
  const presses = createBufferedEmitter<PushData>();
  // Android can report a cold start's press twice: as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();

  function reportPress({id, data}: Notification): void {
    if (Platform.OS === 'android' && pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    presses.emit(toPushData(data));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  async function reportInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      reportPress(initial.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  let isObservingForeground = false;

  return {
    subscribe(listener) {
      if (!isObservingForeground) {
        isObservingForeground = true;
        // On iOS this also flushes the event of a cold start.
        notifee.onForegroundEvent(handleEvent);
        if (Platform.OS === 'android') {
          void reportInitialNotification();
        }
      }
      return presses.subscribe(listener);
    },
    resetPress(id) {
      pressedIds.delete(id);
    },
  };
}
