import type { AppState, AppStore } from './store.ts';

/** Calls `onChange` whenever the selected value changes. Returns the unsubscribe function. */
export function watchState<T>(
  store: AppStore,
  select: (state: AppState) => T,
  onChange: (value: T, previousValue: T) => void,
): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = select(store.getState());
    if (value !== previousValue) onChange(value, previousValue);
  });
}
