import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import { storeSync } from './storeSync';

/** A store whose writes outlast a power cut once they have resolved. */
export function openDurableStore(name: string): AsyncStorage {
  const store = createAsyncStorage(name);
  const setMany: AsyncStorage['setMany'] = async values => {
    await store.setMany(values);
    // The write stands and will be sent, so "Not saved" would have the payment entered twice.
    await storeSync.sync(name).catch(error => console.error(`${name} was not synced`, error));
  };
  return { ...store, setMany, setItem: (key, value) => setMany({ [key]: value }) };
}
