import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export const STORAGE_FORMAT_VERSION = 1;

/** A name with this prefix holds a copy of server data, which can be fetched again. */
export const CACHE_PREFIX = 'cache/';
export const CLAIM_PAGE_CACHE_PREFIX = `${CACHE_PREFIX}claimPages/`;
const EVICTION_ORDER = [CLAIM_PAGE_CACHE_PREFIX, CACHE_PREFIX];

export function getUserStorageKey(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

/** Returns null when `key` has no value, or one that is unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const envelopeSchema = z.object({
    formatVersion: z.literal(STORAGE_FORMAT_VERSION),
    value: schema,
  });
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : envelopeSchema.parse(JSON.parse(text)).value;
  } catch {
    return null;
  }
}

export async function hasStoredValue(key: string): Promise<boolean> {
  return (await AsyncStorage.getItem(key)) !== null;
}

function serializeValue(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** When storage is full, evicts the claim pages and then the other caches. Rejects if it is still full. */
export async function writeStoredValue(key: string, value: unknown): Promise<void> {
  const text = serializeValue(value);
  for (const prefix of EVICTION_ORDER) {
    try {
      return await AsyncStorage.setItem(key, text);
    } catch {
      await removeStoredValues((storedKey) => storedKey.includes(`/${prefix}`));
    }
  }
  await AsyncStorage.setItem(key, text);
}

/** Writes a value that the app can do without, so a failure is logged and not thrown. */
export async function writeOptionalValue(key: string, value: unknown): Promise<void> {
  try {
    await writeStoredValue(key, value);
  } catch (error) {
    console.warn(`Writing ${key} failed`, error);
  }
}

export async function removeStoredValues(matchesKey: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matchesKey);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function clearUserStorage(userId: string): Promise<void> {
  return removeStoredValues((key) => key.startsWith(getUserStorageKey(userId, '')));
}
