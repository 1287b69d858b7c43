import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

// Browsers offer `randomUUID` only on HTTPS and localhost.
export function generateId(): string {
  return createUuid({ random: getRandomBytes(16) });
}
