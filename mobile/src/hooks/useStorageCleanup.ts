import type { User } from '@prizetally/domain/user';
import { useEffect } from 'react';
import { clearOtherUsersStorage, SIGNED_OUT_USER_ID } from '../data/storageCleanup';

/**
 * Removes the previous user's stored data once their screens have unmounted, so it also covers a
 * session that the server ended. `user` is undefined while loading.
 */
export function useStorageCleanup(user: User | null | undefined): void {
  const userId = user === null ? SIGNED_OUT_USER_ID : user?.authId;
  useEffect(() => {
    if (userId !== undefined) void clearOtherUsersStorage(userId);
  }, [userId]);
}
