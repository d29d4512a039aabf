import { useQuery, useQueryClient } from '@tanstack/react-query';
import { hasStoredValue, writeOptionalValue } from '../data/storage';

const AGE_BLOCK_KEY = 'device/isAgeBlocked';

interface AgeBlock {
  /** Undefined while loading. */
  isBlocked: boolean | undefined;
  blockDevice: () => void;
}

/** The presence of the key is the block, so a corrupt value does not lift it. */
export function useAgeBlock(): AgeBlock {
  const queryClient = useQueryClient();
  const queryKey = [AGE_BLOCK_KEY];
  const { data, isError } = useQuery({ queryKey, queryFn: () => hasStoredValue(AGE_BLOCK_KEY) });

  function blockDevice(): void {
    queryClient.setQueryData(queryKey, true);
    void writeOptionalValue(AGE_BLOCK_KEY, true);
  }

  return { isBlocked: isError ? false : data, blockDevice };
}
