import { createStoredValue } from '../../src/store/stored-value.ts';
import { logError } from '../../src/utils/log-error.ts';
import { FakeLocation } from '../../test/fakes/fake-location.ts';
import {
  SIMULATOR_STORAGE_KEY,
  simulatorSettingsSchema,
  type SimulatorSettings,
} from './simulator-settings.ts';

const storedSettings = createStoredValue(SIMULATOR_STORAGE_KEY, simulatorSettingsSchema);

type Listener = (changes: Partial<SimulatorSettings>) => void;

/** The state of the simulated phone. It survives a reload, as a real phone's survives a kill. */
export class Simulator {
  readonly location = new FakeLocation();
  /** Resolves when the stored settings are restored. */
  readonly startup = storedSettings.read().then((stored) => this.updateSettings(stored ?? {}));

  private settings = simulatorSettingsSchema.parse({});
  private readonly listeners = new Set<Listener>();

  readonly getSettings = (): SimulatorSettings => this.settings;

  readonly subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateSettings(changes: Partial<SimulatorSettings>): void {
    this.settings = { ...this.settings, ...changes };
    const { permission, hasBackgroundLocation, position } = this.settings;
    this.location.permission = permission;
    this.location.trackingMode = hasBackgroundLocation ? 'background' : 'foreground';
    this.location.lastFix = { ...this.location.lastFix, ...position };
    this.listeners.forEach((listener) => listener(changes));
    storedSettings.write(this.settings).catch(logError);
  }
}
