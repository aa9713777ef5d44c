import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { logError } from '../utils/log-error.ts';

/** One small JSON value in AsyncStorage. */
interface StoredValue<T> {
  read: () => Promise<T | undefined>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
}

/** `key` ends in its format version, such as `settings:v1`. */
export function createStoredValue<T>(key: string, schema: z.ZodType<T>): StoredValue<T> {
  const backupKey = `${key}:unreadable`;
  return {
    read: async () => {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return undefined;
      try {
        return schema.parse(JSON.parse(text));
      } catch (error) {
        // The next write replaces the value, so keep a copy that a later release can recover.
        logError(error);
        await AsyncStorage.setItem(backupKey, text);
        return undefined;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.multiRemove([key, backupKey]),
  };
}
