import {parseReleaseSettings} from './releaseSettings';

const SETTINGS = {
  API_URL: 'https://api.example.com/',
  LINK_HOST: 'example.com',
  MAPBOX_ACCESS_TOKEN: 'pk.token',
  SUPPORT_EMAIL: 'support@example.com',
};

test('converts valid settings', () => {
  expect(parseReleaseSettings(SETTINGS)).toEqual({
    apiUrl: 'https://api.example.com',
    publicUrl: 'https://example.com',
    mapboxToken: 'pk.token',
    supportEmail: 'support@example.com',
  });
});

test.each([
  ['API_URL', 'http://api.example.com', 'must be an https:// URL'],
  ['API_URL', undefined, 'is required'],
  ['LINK_HOST', 'https://example.com', 'must be a host name'],
  ['MAPBOX_ACCESS_TOKEN', 'sk.secret', 'must be a public token'],
  ['SUPPORT_EMAIL', '', 'must be an e-mail address'],
])('refuses %s=%s', (name, value, problem) => {
  expect(() => parseReleaseSettings({...SETTINGS, [name]: value})).toThrow(
    `${name} ${problem}`,
  );
});
