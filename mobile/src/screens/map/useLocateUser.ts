import type { Position } from '@prizetally/domain/store';
import { useMutation } from '@tanstack/react-query';
import type { LocationFailure } from '../../data/userLocation';
import { useUserLocation } from '../../hooks/useUserLocation';
import { isInTexas } from './texas';

export type LocationProblem = LocationFailure | 'outsideTexas';

export interface UserLocator {
  userPosition: Position | null;
  /** Asks for the permission. onFound runs only for a position in Texas. */
  locateUser: (onFound?: (position: Position) => void) => void;
  isLocating: boolean;
  /** Why the last locateUser call found no position in Texas. */
  problem: LocationProblem | null;
  dismissProblem: () => void;
}

export function useLocateUser(): UserLocator {
  const { userPosition, requestLocation } = useUserLocation();
  const request = useMutation({ mutationFn: requestLocation });

  function locateUser(onFound?: (position: Position) => void): void {
    request.mutate(undefined, {
      onSuccess: ({ position }) => position && isInTexas(position) && onFound?.(position),
    });
  }

  function getProblem(): LocationProblem | null {
    if (request.isIdle || request.isPending) return null;
    // A position can arrive later, when the user returns from the system's settings.
    if (userPosition) return isInTexas(userPosition) ? null : 'outsideTexas';
    return request.data?.position === null ? request.data.status : 'noFix';
  }

  return {
    userPosition,
    locateUser,
    isLocating: request.isPending,
    problem: getProblem(),
    dismissProblem: request.reset,
  };
}
