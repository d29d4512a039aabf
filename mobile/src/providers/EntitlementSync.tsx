import { useQuery } from '@tanstack/react-query';
import { syncEntitlement } from '../data/subscription';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';

/** Synchronizes the subscription on launch, foreground and reconnection, and when the tier expires. */
export function EntitlementSync(): null {
  const services = useServices();
  const { user, access } = useAccount();
  useQuery({
    queryKey: ['entitlementSync', access.tier],
    queryFn: () => syncEntitlement(services, user).then(() => null),
    staleTime: 0,
  });
  return null;
}
