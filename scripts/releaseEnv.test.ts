import {checkReleaseEnv} from './releaseEnv';

const ANDROID_SETTINGS = {
  API_URL: 'https://api.example.com',
  LINK_HOST: 'example.com',
  MAPBOX_ACCESS_TOKEN: 'pk.token',
  SUPPORT_EMAIL: 'support@example.com',
  GEOLOCATION_LICENSE_ANDROID: 'key',
};

test('an Android release needs no Apple settings', () => {
  expect(() => checkReleaseEnv(ANDROID_SETTINGS, 'android')).not.toThrow();
});

test('an iOS release names each missing Apple setting', () => {
  expect(() => checkReleaseEnv(ANDROID_SETTINGS, 'ios')).toThrow(
    'APPLE_TEAM_ID, APP_STORE_ID, GEOLOCATION_LICENSE_IOS',
  );
});

test('refuses an API address without HTTPS', () => {
  const settings = {...ANDROID_SETTINGS, API_URL: 'http://api.example.com'};

  expect(() => checkReleaseEnv(settings, 'android')).toThrow('API_URL');
});

test('refuses to embed a server setting', () => {
  const settings = {...ANDROID_SETTINGS, JWT_SECRET: 'secret'};

  expect(() => checkReleaseEnv(settings, 'android')).toThrow('JWT_SECRET');
});
