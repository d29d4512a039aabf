import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ThemeColor } from '../../theme';
import { useThemeColors } from '../hooks/useThemeColors';
import { Box } from './Box';

const VIEW_BOX = { width: 48, height: 36 };
const OUTLINE_PATH =
  'M6 0H42A6 6 0 0 1 48 6V14A4 4 0 0 0 48 22V30A6 6 0 0 1 42 36H6A6 6 0 0 1 0 30V22A4 4 0 0 0 0 14V6A6 6 0 0 1 6 0Z';

interface TicketShapeProps extends PropsWithChildren {
  color: ThemeColor;
  width: number;
  /** An SVG path, in the 48 by 36 view box, to cut out of the ticket. */
  cutoutPath?: string;
}

/** A notched ticket with its children centered on it. */
export function TicketShape({
  color,
  width,
  cutoutPath = '',
  children,
}: TicketShapeProps): ReactElement {
  const colors = useThemeColors();
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <Box width={width} height={height} alignItems="center" justifyContent="center">
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={OUTLINE_PATH + cutoutPath} fill={colors[color]} fillRule="evenodd" />
      </Svg>
      {children}
    </Box>
  );
}
