import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BillingStatus, PurchaseResult } from '../../services/billing/billing.ts';
import { useCurrentUser } from '../account/useCurrentUser.ts';
import { useRuntime } from '../common/useRuntime.ts';

type Action = 'purchase' | 'restore';

export type PlusOutcome = PurchaseResult | 'restored' | 'nothingToRestore' | `${Action}Failed`;

export interface PlusPurchase {
  status: UseQueryResult<BillingStatus>;
  pendingAction?: Action;
  /** How the last action ended. */
  outcome?: PlusOutcome;
  startAction: (action: Action) => void;
}

export function usePlusPurchase(): PlusPurchase {
  const { billing, session } = useRuntime();
  const user = useCurrentUser();

  function applyStatus(status: BillingStatus): BillingStatus {
    if (user && user.plan !== status.plan) session.updateUser({ ...user, plan: status.plan });
    return status;
  }

  async function runAction(action: Action): Promise<PlusOutcome> {
    if (action === 'restore') {
      const { plan } = applyStatus(await billing.restore());
      return plan === 'plus' ? 'restored' : 'nothingToRestore';
    }
    const result = await billing.purchase();
    if (result === 'purchased') applyStatus({ plan: 'plus' });
    return result;
  }

  const status = useQuery({
    queryKey: ['billing', user?.id],
    queryFn: () => billing.getStatus().then(applyStatus),
    staleTime: 0,
  });
  const mutation = useMutation({ mutationFn: runAction });

  return {
    status,
    pendingAction: mutation.isPending ? mutation.variables : undefined,
    outcome: mutation.isError ? `${mutation.variables}Failed` : mutation.data,
    startAction: mutation.mutate,
  };
}
