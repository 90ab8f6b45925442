import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
