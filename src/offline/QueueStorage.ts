import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { SecureStorage } from '@/device/DeviceServices';
import { parseJson } from '@/lib/parseJson';

import { type QueueEntry, queueEntrySchema } from './queueEntry';

const ENTRY_KEY_PREFIX = 'queue.';
const PIN_KEY_PREFIX = 'queuePin.';
const DEVICE_ID_KEY = 'deviceId';

/** One key per entry, so that a write never rewrites, and cannot damage, the other entries. */
export class QueueStorage {
  constructor(private readonly secureStorage: SecureStorage) {}

  /** Skips entries in an unknown format and leaves them stored. */
  async loadEntries(): Promise<QueueEntry[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(ENTRY_KEY_PREFIX),
    );
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs
      .flatMap(([, text]) => parseJson(text, queueEntrySchema) ?? [])
      .sort((left, right) => left.sequence - right.sequence);
  }

  async getDeviceId(): Promise<string> {
    const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = randomUUID();
    await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  async addEntry(entry: QueueEntry, pin?: string): Promise<void> {
    if (pin) await this.secureStorage.setItem(PIN_KEY_PREFIX + entry.id, pin);
    await AsyncStorage.setItem(ENTRY_KEY_PREFIX + entry.id, JSON.stringify(entry));
  }

  async getPin({ id, author }: QueueEntry): Promise<string | null> {
    return author.isKiosk ? this.secureStorage.getItem(PIN_KEY_PREFIX + id) : null;
  }

  /** Stores the server's answer, after which the PIN is no longer needed. */
  async settleEntry(entry: QueueEntry): Promise<void> {
    await AsyncStorage.setItem(ENTRY_KEY_PREFIX + entry.id, JSON.stringify(entry));
    if (entry.author.isKiosk) await this.secureStorage.deleteItem(PIN_KEY_PREFIX + entry.id);
  }

  async deleteEntries(entries: QueueEntry[]): Promise<void> {
    await AsyncStorage.multiRemove(entries.map(({ id }) => ENTRY_KEY_PREFIX + id));
  }
}
