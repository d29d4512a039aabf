import type { Position } from '@prizetally/domain/store';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { findUserLocation, type UserLocation } from '../data/userLocation';
import { useServices } from './useServices';

const USER_LOCATION_QUERY_KEY = ['userLocation'];

interface UserLocationState {
  /** Null without a permission or a fix. It is looked up on mount and on return to the foreground. */
  userPosition: Position | null;
  /** Asks for the permission if the system allows, and then looks the position up. */
  requestLocation: () => Promise<UserLocation>;
}

export function useUserLocation(): UserLocationState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: USER_LOCATION_QUERY_KEY,
    queryFn: () => findUserLocation(location),
    staleTime: 0,
  });

  async function requestLocation(): Promise<UserLocation> {
    await location.requestPermission();
    await queryClient.cancelQueries({ queryKey: USER_LOCATION_QUERY_KEY });
    const userLocation = await findUserLocation(location);
    queryClient.setQueryData(USER_LOCATION_QUERY_KEY, userLocation);
    return userLocation;
  }

  return { userPosition: data?.position ?? null, requestLocation };
}
