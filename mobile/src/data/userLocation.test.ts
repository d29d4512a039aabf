import { createFakeLocation } from '../../../dev/fakes/fakeLocation';
import { findUserLocation } from './userLocation';

afterEach(() => jest.useRealTimers());

test('reports noFix when no fix comes within the timeout', async () => {
  jest.useFakeTimers();
  const result = findUserLocation(createFakeLocation({ permission: 'granted', position: null }));

  await jest.advanceTimersByTimeAsync(12_000);

  expect(await result).toEqual({ status: 'noFix', position: null });
});

test('does not read the position without the permission', async () => {
  const location = { ...createFakeLocation(), getPosition: jest.fn() };

  expect(await findUserLocation(location)).toEqual({ status: 'denied', position: null });
  expect(location.getPosition).not.toHaveBeenCalled();
});
