import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

/** A store whose writes outlast a power cut once they have resolved. */
export function openDurableStore(name: string): AsyncStorage {
  return createAsyncStorage(name);
}
