import { AUSTIN, buildStore } from '../../../../tests/support/buildMapData';
import { createStoreSearch } from './storeSearch';

const searchStores = createStoreSearch([
  buildStore({ name: 'H-E-B #12', city: 'Austin', zipCode: '78701', position: AUSTIN }),
  buildStore({ name: 'H-E-B #11' }),
  buildStore({ name: 'Alamo Fuel', address: '5 Hebron Rd', city: 'Fort Worth', zipCode: '76102' }),
  buildStore({ name: "Peña's", city: 'South Houston', zipCode: '77587' }),
  buildStore({ name: 'Bayou Stop', city: 'South Houston', zipCode: '77587' }),
  buildStore({ name: 'Ranch Supply', city: 'Nowhere', zipCode: '79999', position: null }),
]);

function listNames(searchQuery, userPosition = null) {
  return searchStores(searchQuery, userPosition).map((result) => (result.store ?? result).name);
}

test.each([
  ['austin', ['Austin', 'H-E-B #12']],
  ['  AUSTIN,TX ', ['Austin', 'H-E-B #12']],
  ['Ft. Worth, Texas', ['Fort Worth', 'Alamo Fuel']],
  ['787', ['78701 Austin', 'H-E-B #12']],
  ['Austin, TX 78701-1234', ['78701 Austin', 'H-E-B #12']],
  ['penas', ["Peña's"]],
  ['Peña’s', ["Peña's"]],
  ['h-e-b austin', ['H-E-B #12']],
  ['dallas', []],
  ['', []],
  ['.*(', []],
])('finds for %j the results %j', (searchQuery, expectedNames) => {
  expect(listNames(searchQuery)).toEqual(expectedNames);
});

test('lists the exact city before a larger one that contains its name', () => {
  expect(listNames('houston').slice(0, 2)).toEqual(['Houston', 'South Houston']);
});

test('lists a matching name before a matching street', () => {
  expect(listNames('heb')).toEqual(['H-E-B #11', 'H-E-B #12', 'Alamo Fuel']);
});

test('lists the nearest store first when the position is known', () => {
  expect(listNames('heb', AUSTIN)[0]).toBe('H-E-B #12');
});

test('finds a store of unknown position, but offers no area for it', () => {
  expect(listNames('nowhere', AUSTIN)).toEqual(['Ranch Supply']);
});
