import { Platform } from 'react-native';
import { buildStore } from '../../../../tests/support/buildMapData';
import { buildDirectionsUrl } from './directions';

test("links to the platform's maps app", () => {
  expect(buildDirectionsUrl(buildStore())).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=100%20Main%20St%2C%20Houston%2C%20TX%2077002',
      android: 'geo:0,0?q=100%20Main%20St%2C%20Houston%2C%20TX%2077002',
    }),
  );
});

test.each([
  ['1 1/2 Elm St #4 & Hwy 6?x=100%', '1 1/2 Elm St #4 & Hwy 6?x=100%'],
  ['9 Oak St (Rear)', '9 Oak St Rear'],
])('passes the address %j as one parameter', (address, expectedAddress) => {
  const url = new URL(buildDirectionsUrl(buildStore({ address })));

  expect([...url.searchParams.values()]).toEqual([`${expectedAddress}, Houston, TX 77002`]);
});
