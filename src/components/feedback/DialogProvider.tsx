import { useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmationContext, type Confirmation } from '../../hooks/common/useConfirmation.ts';
import { ConfirmationDialog } from './ConfirmationDialog.tsx';

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

interface Props {
  children: ReactNode;
}

/** Shows the confirmations that `useConfirmation` requests, one at a time. */
export function DialogProvider({ children }: Props): ReactElement {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const current = queue.at(0);

  const requestConfirmation = (confirmation: Confirmation): Promise<boolean> =>
    new Promise((resolve) => setQueue((pending) => [...pending, { confirmation, resolve }]));

  function handleAnswer(isConfirmed: boolean): void {
    current?.resolve(isConfirmed);
    setQueue((pending) => pending.filter((item) => item !== current));
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {current && <ConfirmationDialog {...current.confirmation} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  );
}
