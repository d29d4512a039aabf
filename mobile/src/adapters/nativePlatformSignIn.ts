import type { PlatformSignIn } from '../services/platformSignIn';

export const nativePlatformSignIn: PlatformSignIn = {};
