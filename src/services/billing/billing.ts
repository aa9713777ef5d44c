import type { User } from '../../store/session/session-slice.ts';

export interface BillingStatus {
  /** As the server stores it. */
  plan: User['plan'];
  /** As the store formats it. Undefined when Plus cannot be bought. */
  monthlyPrice?: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'unavailable';

/** The app stores' billing. A call that fails, such as a declined payment, rejects. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** Resolves to `purchased` once the server has stored the entitlement. */
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<BillingStatus>;
}
