import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | undefined>(undefined);

/** Returns a function that opens the shared dialog and resolves to the rider's answer. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation must be called inside DialogProvider');
  return requestConfirmation;
}
