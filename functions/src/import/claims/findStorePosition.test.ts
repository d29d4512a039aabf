import { findStorePosition } from './findStorePosition';

function expectNear(position, latitude, longitude) {
  expect(position).toEqual({
    latitude: expect.closeTo(latitude, 0),
    longitude: expect.closeTo(longitude, 0),
  });
}

test("uses the ZIP code's centroid, whatever the city", () => {
  expectNear(findStorePosition({ zipCode: '79901', city: 'HOUSTON' }), 31.76, -106.48);
});

test("falls back to the city's position", () => {
  expectNear(findStorePosition({ zipCode: '77352', city: 'LIVINGSTON' }), 30.71, -94.93);
});

test('returns null when neither is in Texas', () => {
  expect(findStorePosition({ zipCode: '98101', city: 'SEATTLE' })).toBeNull();
});
