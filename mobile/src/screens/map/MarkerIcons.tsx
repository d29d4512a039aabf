import { formatCount } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { Box, type BoxProps } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { MapPoint } from './claimClusters';

const DOT_SIZE = 16;
const BASE_SIZE = 22;
const SIZE_PER_CHARACTER = 5;

function Circle({ size, ...boxProps }: BoxProps & { size: number }): ReactElement {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      {...boxProps}
    />
  );
}

/** A cluster is a filled circle, a pin with several claims a ring, and a single claim a dot. */
export function PointIcon({
  type,
  claimCount,
}: Pick<MapPoint, 'type' | 'claimCount'>): ReactElement {
  const label = claimCount > 1 ? formatCount(claimCount) : null;
  const size = label ? BASE_SIZE + SIZE_PER_CHARACTER * label.length : DOT_SIZE;
  const isRing = type === 'pin' && label !== null;
  const foreground = isRing ? 'accentFill' : 'textOnFill';
  return (
    <Circle size={Math.max(size, MIN_TOUCH_SIZE)}>
      <Circle
        size={size}
        backgroundColor={isRing ? 'textOnFill' : 'accentFill'}
        borderColor={foreground}
        borderWidth={2}
      >
        {label !== null && (
          <Text variant="captionStrong" color={foreground} allowFontScaling={false}>
            {label}
          </Text>
        )}
      </Circle>
    </Circle>
  );
}

export function UserIcon(): ReactElement {
  return (
    <Circle
      size={BASE_SIZE}
      backgroundColor="primaryFill"
      borderColor="textOnPrimary"
      borderWidth={2}
    >
      <Icon name="account" color="textOnPrimary" size={14} />
    </Circle>
  );
}
