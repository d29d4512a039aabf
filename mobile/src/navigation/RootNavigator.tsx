import type { ReactElement } from 'react';
import { z } from 'zod';
import { StartDeletionContext } from '../hooks/useAccountDeletion';
import { useDeviceValue } from '../hooks/useDeviceValue';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { QueryProvider } from '../providers/QueryProvider';
import { AgeBlockScreen } from '../screens/ageGate/AgeBlockScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { SignedInRoutes } from './SignedInRoutes';
import { SignedOutRoutes } from './SignedOutRoutes';

function RouteGroup(): ReactElement {
  const user = useSignedInUser();
  const ageBlock = useDeviceValue('device/isAgeBlocked', z.boolean());
  const deletion = useDeviceValue('device/deletingUserId', z.string());

  if ([user, ageBlock.value, deletion.value].includes(undefined)) return <LaunchScreen />;
  if (ageBlock.value) return <AgeBlockScreen />;
  if (deletion.value) {
    return (
      <AccountDeletionScreen
        userId={deletion.value}
        isCancelable={user?.authId === deletion.value}
        onClose={() => deletion.setValue(null)}
      />
    );
  }
  if (!user) return <SignedOutRoutes onUnderage={() => ageBlock.setValue(true)} />;
  return (
    <StartDeletionContext value={deletion.setValue}>
      <SignedInRoutes key={user.authId} user={user} />
    </StartDeletionContext>
  );
}

/** Chooses the route group from the age block, a deletion in progress and the sign-in state. */
export function RootNavigator(): ReactElement {
  return (
    <QueryProvider>
      <RouteGroup />
    </QueryProvider>
  );
}
