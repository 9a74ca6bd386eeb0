import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeleteAccountPayload } from '../shared/payloads/accounts';
import { DEVICE_KEYS } from './storage';

// Hermes has none of its own: the entry point adds it.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const RECEIPT_KEY_BYTES = 16;

export type DeletionRequest = Required<DeleteAccountPayload>;

export function newReceiptKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(RECEIPT_KEY_BYTES));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Kept from before the request is sent until its outcome is read, so a killed app can find out. */
export const savedDeletionRequest = {
  async read(): Promise<DeletionRequest | null> {
    return JSON.parse((await AsyncStorage.getItem(DEVICE_KEYS.deletionRequest)) ?? 'null');
  },
  write: (request: DeletionRequest) =>
    AsyncStorage.setItem(DEVICE_KEYS.deletionRequest, JSON.stringify(request)),
  clear: () => AsyncStorage.removeItem(DEVICE_KEYS.deletionRequest),
};
