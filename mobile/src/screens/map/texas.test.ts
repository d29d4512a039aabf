import { feature } from 'topojson-client';
import topology from 'us-atlas/states-10m.json';
import { isInTexas } from './texas';

test("contains every point of the Census Bureau's outline of Texas", () => {
  const texas = feature(topology, topology.objects.states).features.find(
    (state) => state.properties.name === 'Texas',
  );

  const outsidePoints = texas.geometry.coordinates
    .flat()
    .filter(([longitude, latitude]) => !isInTexas({ latitude, longitude }));

  expect(outsidePoints).toEqual([]);
});

test.each([
  ['Oklahoma City', 35.47, -97.52],
  ['Shreveport', 32.52, -93.75],
  ['Roswell', 33.39, -104.52],
  ['Chihuahua', 28.63, -106.07],
  ['Cupertino', 37.32, -122.03],
])('does not contain %s', (_city, latitude, longitude) => {
  expect(isInTexas({ latitude, longitude })).toBe(false);
});
