import { z } from 'zod';
import type { SecureStorage } from '../../platform/storage';
import { AppError } from '../../services/AppError';
import { zSignInResult } from '../../services/generated/zod.gen';
import { parseJson } from '../../services/parseResponse';
import type { Session } from './sessionSlice';

const SESSION_KEY = 'session';
const sessionSchema = zSignInResult.extend({ serverUrl: z.string() });

/** A keychain item that cannot be read, as after a restore to another phone, counts as none. */
export async function loadSession(secureStorage: SecureStorage): Promise<Session | null> {
  const text = await secureStorage.getItem(SESSION_KEY).catch(() => null);
  return sessionSchema.safeParse(parseJson(text ?? '')).data ?? null;
}

export async function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  try {
    await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  } catch (error) {
    throw new AppError('storage_full', `Saving the session failed: ${String(error)}`);
  }
}

export function removeSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
