import zipAreas from '../../../generated/texasZipAreas.json';
import { createLazyGetter } from '../collections';

/** The cities of Texas, in lower case. */
export const getCityNames = createLazyGetter(
  () => new Set(zipAreas.map(({ city }) => city.toLowerCase())),
);
