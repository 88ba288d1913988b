import {createStore, type StoreApi} from 'zustand';

import type {
  LocalNotification,
  PushData,
  PushMessage,
  PushPermission,
  PushService,
} from '../../src/platform';
import {createBufferedEmitter, createEmitter} from '../../src/platform/emitter';

/** Has the format of an APNs device token: 32 bytes in hex. */
export const STAND_IN_PUSH_TOKEN = 'f0'.repeat(32);

type ShownNotification = PushMessage & {id: string};
type ScheduledNotification = LocalNotification & {deliveryTime: Date};

export interface PushState {
  permission: PushPermission;
  badgeCount: number;
  shown: ShownNotification[];
  scheduled: ScheduledNotification[];
}

export interface PushStandIn extends PushService {
  state: StoreApi<PushState>;
  setPermission(permission: PushPermission): void;
  /** Shows a remote message and reports it through `onMessage`. */
  deliverMessage(message: PushMessage): void;
  /** Shows the notifications that are scheduled at or before `time`. */
  deliverScheduled(time: Date): void;
  /** Removes a shown notification and reports it through `onPress`. */
  pressNotification(notification: {id?: string; data: PushData}): void;
  runBackgroundFetch(): Promise<void>;
}

export function createPushStandIn(): PushStandIn {
  const tokens = createBufferedEmitter<string>();
  const messages = createEmitter<PushMessage>();
  const presses = createBufferedEmitter<PushData>();
  const state = createStore<PushState>(() => ({
    permission: 'undetermined',
    badgeCount: 0,
    shown: [],
    scheduled: [],
  }));
  let remoteMessageCount = 0;
  let backgroundFetchHandler = async () => {};

  function removeNotification(id: string | undefined): void {
    state.setState(({shown, scheduled}) => ({
      shown: shown.filter(notification => notification.id !== id),
      scheduled: scheduled.filter(notification => notification.id !== id),
    }));
  }

  function showNotification(notification: ShownNotification): void {
    removeNotification(notification.id);
    state.setState(({shown}) => ({shown: [...shown, notification]}));
  }

  return {
    state,
    setPermission: permission => state.setState({permission}),
    deliverMessage(message) {
      remoteMessageCount += 1;
      showNotification({...message, id: `remote-${remoteMessageCount}`});
      messages.emit(message);
    },
    deliverScheduled(time) {
      state
        .getState()
        .scheduled.filter(({deliveryTime}) => deliveryTime <= time)
        .forEach(showNotification);
    },
    pressNotification({id, data}) {
      removeNotification(id);
      presses.emit(data);
    },
    runBackgroundFetch: () => backgroundFetchHandler(),

    getPermission: async () => state.getState().permission,
    async register() {
      if (state.getState().permission === 'denied') {
        return false;
      }
      state.setState({permission: 'granted'});
      tokens.emit(STAND_IN_PUSH_TOKEN);
      return true;
    },
    unregister: async () =>
      state.setState({badgeCount: 0, shown: [], scheduled: []}),
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    onPress: presses.subscribe,
    showNotification: async notification => showNotification(notification),
    async scheduleNotification(notification, deliveryTime) {
      removeNotification(notification.id);
      state.setState(({scheduled}) => ({
        scheduled: [...scheduled, {...notification, deliveryTime}],
      }));
    },
    cancelNotification: async id => removeNotification(id),
    getScheduledNotificationIds: async () =>
      state.getState().scheduled.map(({id}) => id),
    setBadgeCount: async badgeCount => state.setState({badgeCount}),
    setBackgroundFetchHandler(handler) {
      backgroundFetchHandler = handler;
    },
  };
}
