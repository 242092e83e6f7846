import type { KeyValueStorage } from '../../../src/services/adapters';

export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Writes and removals of matching keys reject and change nothing, as on a full disk. */
  failingWriteKeys: RegExp | null = null;
  /** Reads of matching keys reject, as for a row that exceeds Android's cursor window. */
  failingReadKeys: RegExp | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.values.set(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.assertWritable(key);
      this.values.delete(key);
    }
  }

  private readValue(key: string): string | null {
    if (this.failingReadKeys?.test(key)) {
      throw new Error(`Injected read failure for key ${key}`);
    }
    return this.values.get(key) ?? null;
  }

  private assertWritable(key: string): void {
    if (this.failingWriteKeys?.test(key)) {
      throw new Error(`Injected write failure for key ${key}`);
    }
  }
}
