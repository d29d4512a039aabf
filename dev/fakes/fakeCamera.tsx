import type { Camera } from '@prizetally/mobile/src/services/camera';

export function createFakeCamera(): Camera {
  return {};
}
