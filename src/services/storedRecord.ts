import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';
import type { Faults } from '../store/interaction';
import type { ServiceContext } from './context';

/** A store that is mirrored as JSON under one key of the key-value storage. */
export interface StoredRecord<State> {
  load(): Promise<void>;
  /** Applies `changes` at once. If the write fails, the next update or `save` repeats it. */
  update(changes: Partial<State>): void;
  save(): Promise<void>;
}

interface StoredRecordOptions<State> {
  key: string;
  store: StoreApi<State>;
  /** Must accept an empty object, which stands in for a record that is not valid JSON. */
  schema: v.GenericSchema<unknown, State>;
  faultName: keyof Faults;
}

const jsonObjectSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {});

export function createStoredRecord<State>(
  { platform, stores }: ServiceContext,
  { key, store, schema, faultName }: StoredRecordOptions<State>,
): StoredRecord<State> {
  const mutex = new Mutex();

  function save(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await platform.keyValueStorage.setItem(key, JSON.stringify(store.getState()));
        stores.faults.setState({ [faultName]: false });
      } catch (error) {
        platform.logError(error);
        stores.faults.setState({ [faultName]: true });
      }
    });
  }

  return {
    async load() {
      const json = await platform.keyValueStorage.getItem(key);
      store.setState(v.parse(schema, v.parse(jsonObjectSchema, json)));
    },
    update(changes) {
      store.setState(changes);
      void save();
    },
    save,
  };
}
