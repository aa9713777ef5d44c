export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export interface SettableConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

/** Creates a connectivity state that is online until `setOnline` says otherwise. */
export function createConnectivity(): SettableConnectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: (value) => {
      if (value === isOnline) return;
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}
