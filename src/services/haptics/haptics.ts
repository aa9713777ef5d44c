export interface Haptics {
  /** Vibrates strongly enough to be felt through a pocket or a handlebar mount. */
  playAlert: () => void;
}
