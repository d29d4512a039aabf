import type { PropsWithChildren, ReactNode } from 'react';

export function PlayerDataProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
