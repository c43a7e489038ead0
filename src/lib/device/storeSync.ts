import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface StoreSync extends TurboModule {
  sync(store: string): Promise<void>;
}

/**
 * The app's own native module, in StoreSync.kt and StoreSync.m. AsyncStorage commits to SQLite's
 * log without syncing it, and has no option for that.
 */
export const storeSync = TurboModuleRegistry.getEnforcing<StoreSync>('StoreSync');
