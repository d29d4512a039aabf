import type { PlatformSignIn } from '@prizetally/mobile/src/services/platformSignIn';

export function createFakePlatformSignIn(): PlatformSignIn {
  return {};
}
