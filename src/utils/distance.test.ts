import {formatDistance, getDistanceMeters} from './distance';

test('the distance crosses the 180th meridian by the short way', () => {
  const meters = getDistanceMeters({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5});

  expect(meters).toBeCloseTo(111_195, -1);
});

test.each([
  [404, 'en-FI', '400 m'],
  [996, 'en-CA', '1 km'],
  [1234, 'de-DE', '1,2 km'],
  [274_400, 'en-CA', '274 km'],
  [100, 'en-US', '330 ft'],
  [2000, 'en-US', '1.2 mi'],
])('%i meters in %s read %s', (meters, locale, expected) => {
  expect(formatDistance(meters, locale)).toBe(expected);
});
