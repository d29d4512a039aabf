import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../services/push';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined while loading. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
  return { permission: query.data, requestPermission: request.mutate };
}
