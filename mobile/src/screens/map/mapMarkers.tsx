import type { Position } from '@prizetally/domain/store';
import type { MapMarker } from '../../services/mapView';
import { translate } from '../../translations/translate';
import type { MapPoint } from './claimClusters';
import { describePoint } from './describeMapData';
import { PointIcon, UserIcon } from './MarkerIcons';

export function buildPointMarker(point: MapPoint, onPress: () => void): MapMarker {
  const { type, position, claimCount } = point;
  return {
    id: [type, position.latitude, position.longitude, claimCount].join(),
    position,
    accessibilityLabel: describePoint(point),
    content: <PointIcon type={type} claimCount={claimCount} />,
    onPress,
  };
}

export function buildUserMarker(position: Position): MapMarker {
  return {
    id: 'user',
    position,
    accessibilityLabel: translate('map.markers.user'),
    content: <UserIcon />,
  };
}
