import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraPermission } from '../../services/camera';

export type CameraStatus = CameraPermission | 'loading' | 'failed';

interface CameraStatusState {
  cameraStatus: CameraStatus;
  /** Requests the permission where it is missing, and clears a failure. */
  startCamera: () => void;
  reportCameraError: () => void;
}

export function useCameraStatus(): CameraStatusState {
  const { camera } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  // Being stale, the permission is read again when the user returns from the system's settings.
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSettled: (_permission, error) => {
      setHasFailed(error !== null);
      return permission.refetch();
    },
  });

  function getCameraStatus(): CameraStatus {
    if (hasFailed || permission.isError) return 'failed';
    if (permission.data === 'denied' && request.data === 'blocked') return 'blocked';
    return permission.data ?? 'loading';
  }

  return {
    cameraStatus: getCameraStatus(),
    startCamera: request.mutate,
    reportCameraError: () => setHasFailed(true),
  };
}
