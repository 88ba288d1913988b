import type {Unsubscribe} from './common';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Identifies a notification's target. In an APNs payload these are top-level keys beside `aps`. */
export type PushData = Record<string, string>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface LocalNotification extends PushMessage {
  /** Showing or scheduling an existing `id` replaces that notification. */
  id: string;
  /** The Android notification channel, with the translated name that system settings show. */
  channel: {id: string; name: string};
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /**
   * Prompts if needed and resolves to whether notifications are allowed. Call it on each launch
   * once they are: it renews the iOS token and starts Android's background fetch.
   */
  register(): Promise<boolean>;
  /** Stops remote push, removes shown and scheduled notifications, and clears the badge. */
  unregister(): Promise<void>;
  /** Reports the APNs device token. Android has no remote push and reports none. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports a remote message that arrives while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports presses. A press with no listener, as in a cold start, goes to the next listener. */
  onPress(listener: (data: PushData) => void): Unsubscribe;
  showNotification(notification: LocalNotification): Promise<void>;
  /** `deliveryTime` must be in the future. iOS keeps at most 64 scheduled notifications. */
  scheduleNotification(
    notification: LocalNotification,
    deliveryTime: Date,
  ): Promise<void>;
  /** Removes a scheduled or shown notification. */
  cancelNotification(id: string): Promise<void>;
  getScheduledNotificationIds(): Promise<string[]>;
  /** Sets the iOS icon badge. Android launchers derive theirs from the shown notifications. */
  setBadgeCount(count: number): Promise<void>;
  /**
   * Sets the task that Android runs about every 15 minutes between `register` and `unregister`.
   * Call it from the entry point: no component is mounted when the app is closed.
   */
  setBackgroundFetchHandler(handler: () => Promise<void>): void;
}
