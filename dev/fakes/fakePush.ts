import type { FirebaseClient } from '@prizetally/mobile/firebase';
import type { Push } from '@prizetally/mobile/src/services/push';

export function createFakePush(firebase: FirebaseClient): Push {
  return { requestPermission: () => Promise.resolve(firebase.auth.currentUser !== null) };
}
