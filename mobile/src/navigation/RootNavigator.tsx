import type { ReactElement } from 'react';
import { StartDeletionContext, useDeletingUserId } from '../hooks/useAccountDeletion';
import { useAgeBlock } from '../hooks/useAgeBlock';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { QueryProvider } from '../providers/QueryProvider';
import { AgeBlockScreen } from '../screens/ageGate/AgeBlockScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { SignedInRoutes } from './SignedInRoutes';
import { SignedOutRoutes } from './SignedOutRoutes';

function RouteGroup(): ReactElement {
  const user = useSignedInUser();
  const { isBlocked, blockDevice } = useAgeBlock();
  const deletion = useDeletingUserId();

  if ([user, isBlocked, deletion.value].includes(undefined)) return <LaunchScreen />;
  if (isBlocked) return <AgeBlockScreen />;
  if (deletion.value) {
    return (
      <AccountDeletionScreen
        userId={deletion.value}
        isCancelable={user?.authId === deletion.value}
        onClose={() => deletion.setValue(null)}
      />
    );
  }
  if (!user) return <SignedOutRoutes onUnderage={blockDevice} />;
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
