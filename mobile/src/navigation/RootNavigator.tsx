import type { ReactElement } from 'react';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { LaunchScreen } from '../screens/LaunchScreen';
import { SignedInRoutes } from './SignedInRoutes';

/** Chooses the route group from the sign-in state. */
export function RootNavigator(): ReactElement {
  const user = useSignedInUser();
  return user ? <SignedInRoutes key={user.authId} user={user} /> : <LaunchScreen />;
}
