// The Android release bundle in an empty JavaScript world, which has none of Node's globals.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import vm from 'node:vm';
import { inert, PLAIN_MODULES, storageModule, WORKLETS, type Disk } from './modules';
import { Network } from './network';
import { textIn, Views, type View } from './views';

const BUNDLE = 'dist/android/index.bundle';
const bundle = new vm.Script(readFileSync(BUNDLE, 'utf8'), { filename: BUNDLE });

// Only a failing test waits this long.
const PATIENCE_MS = 20_000;
// All that Hermes has of Intl.
const HERMES_INTL = 'Collator, DateTimeFormat, NumberFormat, getCanonicalLocales';

type Line = string | RegExp;

const fits = (line: Line, text: string) =>
  typeof line === 'string' ? line === text : line.test(text);

export class Phone {
  /** Exceptions, unhandled rejections and `console.error`s. */
  readonly errors: string[] = [];
  readonly shared: Record<string, any>[] = [];
  readonly network: Network;
  private readonly disk: Disk = {};
  /** The stores that have been synced, as they were then. */
  private readonly synced: Disk = {};
  private readonly timers = new Set<NodeJS.Timeout>();
  private views: Views;
  private world: vm.Context | null = null;
  private offered: string;

  constructor(serverUrl: string) {
    this.network = new Network(serverUrl, (event, value) => this.emit(event, value));
  }

  /** Starts the app on what the disk holds, ending it first if it runs. */
  start() {
    this.stop();
    this.views = new Views();
    const world = (this.world = vm.createContext({}));
    const modules = Object.entries(this.modules()).map(([name, given]) => [name, inert(given)]);
    Object.assign(world, this.timerFunctions(world), {
      RN$Bridgeless: true,
      RN$registerCallableModule: () => undefined,
      nativeModuleProxy: Object.fromEntries(modules),
      nativeFabricUIManager: this.views.fabric,
      nativeLoggingHook: () => undefined,
      nativePerformanceNow: () => performance.now(),
      __nativeComponentRegistry__hasComponent: () => true,
      __workletsModuleProxy: WORKLETS,
      __reanimatedModuleProxy: inert(),
    });
    vm.runInContext(`{ const { ${HERMES_INTL} } = Intl; Intl = { ${HERMES_INTL} }; }`, world);
    bundle.runInContext(world);
    world.RN$AppRegistry.runApplication('CableManager', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  stop() {
    this.world = null;
    this.timers.forEach(clearTimeout);
    this.timers.clear();
  }

  /** The worst that a power cut can do to this store: it loses all that was not synced. */
  cutPowerTo(store: string) {
    this.stop();
    this.disk[store] = new Map(this.synced[store]);
  }

  setConnected(connected: boolean) {
    this.network.connected = connected;
    this.emit('netInfo.networkStatusDidChange', this.networkState());
  }

  /** The file that the user will pick. */
  offer(file: string) {
    this.offered = path.resolve(file);
  }

  see(line: Line) {
    return this.eventually(`the line ${line}`, () =>
      this.views.lines().some(text => fits(line, text)),
    );
  }

  /** Where two have one name, this taps the later one, which a dialog's always is. */
  async tap(...names: Line[]) {
    for (const name of names) {
      const control = await this.find(`the control ${name}`, view => {
        const { focusable, accessibilityState, accessibilityLabel } = view.props;
        return (
          focusable &&
          !accessibilityState?.disabled &&
          fits(name, accessibilityLabel ?? textIn(view))
        );
      });
      this.views.send(control, 'topClick');
    }
  }

  async fill(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      const field = await this.find(
        `the field ${label}`,
        ({ name, props }) => name === 'AndroidTextInput' && props.accessibilityLabel === label,
      );
      this.views.send(field, 'topChange', {
        text,
        eventCount: field.props.mostRecentEventCount + 1,
      });
    }
  }

  async eventually<T>(what: string, look: () => T | Promise<T>): Promise<T> {
    const deadline = performance.now() + PATIENCE_MS;
    while (performance.now() < deadline && this.errors.length === 0) {
      await sleep(20);
      this.views.layOut();
      const found = await look();
      if (found) {
        return found;
      }
    }
    const screen = this.views.lines().join(' | ');
    throw new Error(
      [`Never found ${what}.`, `On the screen: ${screen}`, ...this.errors].join('\n'),
    );
  }

  private find(what: string, matches: (view: View) => boolean) {
    return this.eventually(what, () => this.views.shown().findLast(matches));
  }

  private emit(event: string, value: unknown) {
    this.world?.__rctDeviceEventEmitter.emit(event, value);
  }

  private networkState() {
    const isConnected = this.network.connected;
    return {
      type: isConnected ? 'wifi' : 'none',
      isConnected,
      isInternetReachable: isConnected,
      details: {},
    };
  }

  private modules() {
    return {
      ...PLAIN_MODULES,
      ...this.network.modules,
      NativeDOMCxx: this.views.dom,
      RNAsyncStorage: storageModule(this.disk),
      StoreSync: {
        // It takes a while, so that a screen which did not wait for it would be seen.
        sync: async (store: string) => {
          const written = new Map(this.disk[store]);
          await sleep(300);
          this.synced[store] = written;
        },
      },
      RNCNetInfo: { getCurrentState: async () => this.networkState() },
      ExceptionsManager: {
        reportException: ({ message, stack }) =>
          this.errors.push(
            [
              message.split('\n')[0],
              ...stack.slice(0, 6).map(at => `  at ${at.methodName} (${BUNDLE}:${at.lineNumber})`),
            ].join('\n'),
          ),
      },
      RNDocumentPicker: {
        pick: async () => [
          {
            uri: 'content://lent',
            name: path.basename(this.offered),
            size: statSync(this.offered).size,
            hasRequestedType: true,
          },
        ],
        keepLocalCopy: async () => [
          { status: 'success', localUri: pathToFileURL(this.offered).href },
        ],
      },
      RNShare: {
        getConstants: () => ({}),
        open: async options => ({ success: this.shared.push(options) > 0 }),
      },
    };
  }

  /** They ring only while this start of the app lasts. */
  private timerFunctions(world: vm.Context) {
    const starting =
      (start: typeof setTimeout) =>
      (ring, ms, ...values) => {
        const timer = start(() => this.world === world && ring(...values), ms).unref();
        this.timers.add(timer);
        return Number(timer);
      };
    return {
      setTimeout: starting(setTimeout),
      setInterval: starting(setInterval as typeof setTimeout),
      requestAnimationFrame: ring => starting(setTimeout)(() => ring(performance.now()), 16),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    };
  }
}
