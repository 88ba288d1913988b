import {getDirectionsLinks, getPhoneUrl, getWebsiteUrl} from './placeLinks';

test.each(['https://example.com/menu', 'HTTP://example.com'])(
  'the website %s is opened',
  website => {
    expect(getWebsiteUrl(website)).toBe(website);
  },
);

test.each([
  null,
  '',
  'https://',
  'forkmark://wishlist',
  'file:///menu.pdf',
  'sms:123?https://example.com',
])('the website %j is refused', website => {
  expect(getWebsiteUrl(website)).toBeNull();
});

test.each([
  ['+358 9 123-456', 'tel:+3589123456'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(212) 555-0100 ext. 4', 'tel:2125550100'],
  ['09 123456; 09 654321', 'tel:09123456'],
  ['*21*123#', null],
  ['ask at the bar', null],
  [null, null],
])('the phone number %j becomes %j', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

test('a name stays text in a directions link', () => {
  const links = getDirectionsLinks('A&B (bar)', {lat: 1, lng: -2}, 'android');

  expect(links.at(-1).url).toBe(
    'geo:1.000000,-2.000000?q=1.000000,-2.000000(A%26B%20%28bar%29)',
  );
});
