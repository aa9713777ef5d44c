import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  /** The time that is selected when the picker opens. */
  value: Date;
  /** Receives the chosen time of day on the date of `value`. */
  onConfirm: (time: Date) => void;
  /** The rider left without choosing. */
  onClose: () => void;
}

/** A modal choice of a time of day, open for as long as it is rendered. */
export type TimePicker = ComponentType<TimePickerProps>;
