import { CATALOG_PATH } from '@prizetally/functions/src/import/storage/importState';
import { getAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { seedTestLogins } from '../backEnd/seedTestLogins';
import { getEmulatorAdminApp } from '../emulators/adminApp';

async function deleteAuthUsers(): Promise<void> {
  const auth = getAuth(getEmulatorAdminApp());
  const { users } = await auth.listUsers();
  await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
}

/**
 * Call it after the import. The returned function restores catalog/current, deletes every
 * collection that the import did not write, and recreates the test logins.
 */
export async function createDataReset(firestore: Firestore): Promise<() => Promise<void>> {
  const importedIds = (await firestore.listCollections()).map(({ id }) => id);
  const catalog = await firestore.doc(CATALOG_PATH).get();

  return async function resetData() {
    for (const collection of await firestore.listCollections()) {
      if (!importedIds.includes(collection.id)) await firestore.recursiveDelete(collection);
    }
    await catalog.ref.set({ ...catalog.data() });
    await deleteAuthUsers();
    await seedTestLogins();
  };
}
