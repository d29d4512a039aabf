import { unregisterPushToken } from '../data/pushTokens';
import { useServices } from './useServices';

/** Await the returned function before sign-out, so that the device gets no more of this user's pushes. */
export function useUnregisterPush(): () => Promise<void> {
  const services = useServices();
  return () => unregisterPushToken(services);
}
