import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { getUserStorageKey, readStoredValue, writeOptionalValue } from '../data/storage';
import { useAccount } from './useAccount';

/** Declare each preference once, as a module constant. */
export interface Preference<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

interface PreferenceState<Value> {
  /** defaultValue until isLoaded. */
  value: Value;
  setValue: (value: Value) => void;
  isLoaded: boolean;
}

/** State that the device remembers for the signed-in user. */
export function usePreference<Value>({
  name,
  schema,
  defaultValue,
}: Preference<Value>): PreferenceState<Value> {
  const key = getUserStorageKey(useAccount().userId, `preferences/${name}`);
  const [state, setState] = useState({ value: defaultValue, isLoaded: false });

  useEffect(() => {
    void readStoredValue(key, schema).then((storedValue) =>
      setState((current) =>
        current.isLoaded ? current : { value: storedValue ?? current.value, isLoaded: true },
      ),
    );
  }, [key, schema]);

  function setValue(value: Value): void {
    setState({ value, isLoaded: true });
    void writeOptionalValue(key, value);
  }

  return { ...state, setValue };
}
