import type { Position } from '@prizetally/domain/store';
import { useThemeColors } from '@prizetally/mobile/src/hooks/useThemeColors';
import { FONT_FAMILIES } from '@prizetally/mobile/theme';
import type { ReactElement } from 'react';
import { Polygon, Svg, Text } from 'react-native-svg';
import { merge } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import statesJson from 'us-atlas/states-10m.json';

const TEXAS_FIPS_CODE = '48';
/** Puts a city's name below the cluster that covers the city. */
const LABEL_OFFSET = 28;
/** A name is hidden when a marker's center is closer than this. */
const LABEL_CLEARANCE = { x: 42, y: 22 };
const CITIES = [
  { name: 'Amarillo', latitude: 35.21, longitude: -101.83 },
  { name: 'Austin', latitude: 30.27, longitude: -97.74 },
  { name: 'Corpus Christi', latitude: 27.8, longitude: -97.4 },
  { name: 'Dallas', latitude: 32.78, longitude: -96.8 },
  { name: 'El Paso', latitude: 31.76, longitude: -106.49 },
  { name: 'Houston', latitude: 29.76, longitude: -95.37 },
  { name: 'Lubbock', latitude: 33.58, longitude: -101.86 },
  { name: 'San Antonio', latitude: 29.42, longitude: -98.49 },
];

// TypeScript widens the literal types of a JSON module.
const topology = statesJson as unknown as Topology<{ states: GeometryCollection }>;
const TEXAS_OUTLINE = merge(
  topology,
  topology.objects.states.geometries.flatMap((state) =>
    state.type === 'Polygon' && state.id === TEXAS_FIPS_CODE ? [state] : [],
  ),
)
  .coordinates.flat(2)
  .map(([longitude = 0, latitude = 0]) => ({ latitude, longitude }));

interface TexasDrawingProps {
  projectPosition: (position: Position) => { x: number; y: number };
  markerPositions: Position[];
}

export function TexasDrawing({
  projectPosition,
  markerPositions,
}: TexasDrawingProps): ReactElement {
  const colors = useThemeColors();
  const points = TEXAS_OUTLINE.map(projectPosition).map(({ x, y }) => `${x},${y}`);

  function isLabelClear(city: Position): boolean {
    const label = projectPosition(city);
    return markerPositions
      .map(projectPosition)
      .every(
        ({ x, y }) =>
          Math.abs(x - label.x) > LABEL_CLEARANCE.x ||
          Math.abs(y - label.y - LABEL_OFFSET) > LABEL_CLEARANCE.y,
      );
  }

  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Polygon
        points={points.join(' ')}
        fill={colors.cardBackground}
        stroke={colors.textMuted}
        strokeWidth={0.5}
      />
      {CITIES.filter(isLabelClear).map((city) => (
        <Text
          key={city.name}
          {...projectPosition(city)}
          dy={LABEL_OFFSET}
          fill={colors.textMuted}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={10}
          textAnchor="middle"
        >
          {city.name}
        </Text>
      ))}
    </Svg>
  );
}
