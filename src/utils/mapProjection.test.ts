import {
  fitCamera,
  getVisibleBounds,
  getVisibleRadiusMeters,
  projectPosition,
  STREET_ZOOM,
  unprojectPoint,
} from './mapProjection';

const PHONE = {width: 390, height: 844};
const HELSINKI = {lat: 60.17, lng: 24.94};
const LISBON = {lat: 38.72, lng: -9.14};

test('unprojectPoint reverses projectPosition', () => {
  const position = unprojectPoint(projectPosition(LISBON, 15), 15);

  expect(position).toEqual({
    lat: expect.closeTo(LISBON.lat, 6),
    lng: expect.closeTo(LISBON.lng, 6),
  });
});

test('the visible radius reaches the corner of the screen', () => {
  // One point is 1.19 m at this latitude and zoom, and the corner is 465 points away.
  const radius = getVisibleRadiusMeters({center: HELSINKI, zoom: 15}, PHONE);

  expect(radius).toBeCloseTo(552, -1);
});

test('bounds across the 180th meridian have east below west', () => {
  const {west, east} = getVisibleBounds(
    {center: {lat: 0, lng: 179.99}, zoom: 8},
    PHONE,
  );

  expect(east).toBeLessThan(west);
});

test('a map wider than the world covers every longitude', () => {
  const bounds = getVisibleBounds(
    {center: HELSINKI, zoom: 0},
    {width: 800, height: 600},
  );

  expect(bounds).toMatchObject({west: -180, east: 180});
});

test('one position fits at street level', () => {
  expect(fitCamera([HELSINKI], PHONE).zoom).toBe(STREET_ZOOM);
});

test('a fitted camera shows every position', () => {
  const bounds = getVisibleBounds(fitCamera([HELSINKI, LISBON], PHONE), PHONE);

  expect(bounds.west).toBeLessThan(LISBON.lng);
  expect(bounds.south).toBeLessThan(LISBON.lat);
  expect(bounds.east).toBeGreaterThan(HELSINKI.lng);
  expect(bounds.north).toBeGreaterThan(HELSINKI.lat);
});

test('positions on both sides of the 180th meridian fit across it', () => {
  const {center} = fitCamera(
    [
      {lat: -17, lng: 179},
      {lat: -17, lng: -178},
    ],
    PHONE,
  );

  expect(center.lng).toBeCloseTo(-179.5);
});
