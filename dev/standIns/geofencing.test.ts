import {createGeofencingStandIn} from './geofencing';

const INSIDE = {lat: 60, lng: 25};
const OUTSIDE = {lat: 60.01, lng: 25};

async function listEventTypes(from, to) {
  const geofencing = createGeofencingStandIn();
  const handler = jest.fn();
  geofencing.setPermission('always');
  geofencing.setEventHandler(handler);
  await geofencing.startMonitoring([{id: 'p1', ...INSIDE, radiusMeters: 200}]);
  await geofencing.simulateMove(from, to);
  return handler.mock.calls.map(([event]) => event.type);
}

test('reports entry when a move crosses into a geofence', async () => {
  expect(await listEventTypes(OUTSIDE, INSIDE)).toEqual(['move', 'enter']);
});

test('reports no entry for a move inside a geofence', async () => {
  expect(await listEventTypes(INSIDE, INSIDE)).toEqual(['move']);
});
