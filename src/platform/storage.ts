/**
 * Persistent strings. A write is durable once its promise resolves. On Android, a call fails if a
 * value exceeds 2 MB (the cursor window) or, before Android 12, if it has more than 999 keys.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Secrets, kept in the iOS keychain or the Android keystore. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
