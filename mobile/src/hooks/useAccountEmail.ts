import { useQuery } from '@tanstack/react-query';
import { readAccountEmail } from '../data/signIn';
import { useServices } from './useServices';

export function useAccountEmail(): string | undefined {
  const { firebase } = useServices();
  const query = useQuery({ queryKey: ['accountEmail'], queryFn: () => readAccountEmail(firebase) });
  return query.data ?? undefined;
}
