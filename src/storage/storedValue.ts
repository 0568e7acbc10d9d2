import type { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '@/services/keyValueStore';

/** One JSON record of the key-value store, mirrored in memory. */
export class StoredValue<T> {
  readonly state: StoreApi<{ value: T }>;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly schema: z.ZodType<T>,
    defaultValue: T,
  ) {
    this.state = createStore(() => ({ value: defaultValue }));
  }

  /** Keeps the default value when the record is missing or damaged. */
  async load(): Promise<void> {
    const json = await this.keyValueStore.getItem(this.key);
    if (json === null) return;
    try {
      this.state.setState({ value: this.schema.parse(JSON.parse(json)) });
    } catch {
      // The next `set` replaces the damaged record.
    }
  }

  get(): T {
    return this.state.getState().value;
  }

  /** Applies `value` at once. It stays in memory when the write rejects. */
  set(value: T): Promise<void> {
    this.state.setState({ value });
    return this.keyValueStore.setItem(this.key, JSON.stringify(value));
  }
}

export function useStoredValue<T>(storedValue: StoredValue<T>): T {
  return useStore(storedValue.state, (state) => state.value);
}
