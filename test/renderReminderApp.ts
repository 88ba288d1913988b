import {act, screen} from '@testing-library/react-native';

import {createGeofencingStandIn} from '../dev/standIns/geofencing';
import {createPushStandIn} from '../dev/standIns/push';
import {setBackgroundHandlers} from '../src/reminders/backgroundHandlers';
import {runDeviceTask} from '../src/reminders/deviceTasks';
import {createUser} from './factories';
import {renderApp} from './renderApp';
import {InMemoryServer} from './server';
import {registerReminderRoutes} from './server/reminderRoutes';

/** Waits for the notification and geofencing tasks that have been queued. */
export function flushDeviceTasks() {
  return act(() => runDeviceTask(async () => {}));
}

/** Starts the app as the entry points do, for a Pro user who has granted every permission. */
export async function renderReminderApp({
  savedPlaces = [],
  user = createUser({tier: 'pro'}),
  server = new InMemoryServer({user, savedPlaces}),
  settings = {},
  reviewReminders = [],
  pushPermission = 'granted',
  locationPermission = 'always',
  push = createPushStandIn(),
} = {}) {
  const data = registerReminderRoutes(server, settings, reviewReminders);
  const geofencing = createGeofencingStandIn();
  push.setPermission(pushPermission);
  geofencing.setPermission(locationPermission);
  const app = await renderApp({server, platform: {push, geofencing}});
  setBackgroundHandlers(app.platform);
  await flushDeviceTasks();
  return {
    ...app,
    data,
    push,
    geofencing,
    /** Leaves only the background handlers, as when the user has closed the app. */
    closeApp: () => screen.unmount(),
    getBannerTitles: () => push.state.getState().shown.map(({title}) => title),
    getScheduled: () => push.state.getState().scheduled,
    getGeofences: () => geofencing.state.getState().geofences,
  };
}
