import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

// Hermes provides btoa, but React Native's types do not declare it.
declare function btoa(data: string): string;

/** Two version 4 UUIDs: 244 random bits in 72 of the characters that RFC 7636 allows. */
export function createCodeVerifier(): string {
  return createUuid() + createUuid();
}

/** The S256 challenge of RFC 7636: the verifier's SHA-256 in unpadded base64url. */
export function createCodeChallenge(codeVerifier: string): string {
  const digest = sha256(utf8ToBytes(codeVerifier));
  return btoa(String.fromCharCode(...digest))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}
