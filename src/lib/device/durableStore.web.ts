import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { openDB, type IDBPDatabase } from 'idb';

// Where AsyncStorage keeps its values.
const TABLE = 'entries';

/** AsyncStorage cannot ask IndexedDB to sync a write, so writes go to its table directly. */
export function openDurableStore(name: string): AsyncStorage {
  const store = createAsyncStorage(name);
  let database: IDBPDatabase | undefined;
  const setMany: AsyncStorage['setMany'] = async values => {
    // Any call of AsyncStorage's makes the table.
    database ??= await store
      .getMany([])
      .then(() => openDB(name, undefined, { terminated: () => (database = undefined) }));
    const writing = (database as IDBPDatabase).transaction(TABLE, 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([
      ...Object.entries(values).map(([key, value]) => writing.store.put(value, key)),
      writing.done,
    ]);
  };
  return { ...store, setMany, setItem: (key, value) => setMany({ [key]: value }) };
}
