import {focusManager} from '@tanstack/react-query';

import type {AppPlatform} from '../platform';
import {isAppMounted, runAccountTask} from './deviceTasks';
import {handleGeofencingEvent, reportPendingArrivals} from './nearby';
import {showNewNotifications} from './socialCheck';

/** Call from each entry point: the system can start the process without mounting the app. */
export function setBackgroundHandlers(platform: AppPlatform): void {
  platform.geofencing.setEventHandler(event =>
    runAccountTask(platform, account =>
      handleGeofencingEvent(platform, account, event),
    ),
  );
  platform.push.setBackgroundFetchHandler(() =>
    runAccountTask(platform, async account => {
      const isAppOpen = isAppMounted() && focusManager.isFocused();
      if (!isAppOpen) {
        await showNewNotifications(platform.push, account);
        await reportPendingArrivals(account);
      }
    }),
  );
}
