import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { readStoredValue, writeOptionalValue } from '../data/storage';

export interface DeviceValue<Value> {
  /** Undefined while loading, and null when the device has no value. */
  value: Value | null | undefined;
  setValue: (value: Value | null) => void;
}

/** State that the device remembers without a signed-in user. */
export function useDeviceValue<Value>(key: string, schema: z.ZodType<Value>): DeviceValue<Value> {
  const queryClient = useQueryClient();
  const queryKey = ['deviceValue', key];
  const { data } = useQuery({ queryKey, queryFn: () => readStoredValue(key, schema.nullable()) });

  function setValue(value: Value | null): void {
    queryClient.setQueryData(queryKey, value);
    void writeOptionalValue(key, value);
  }

  return { value: data, setValue };
}
