import type { Billing, BillingStatus, PurchaseResult } from '../../src/services/billing/billing.ts';

export class FakeBilling implements Billing {
  status: BillingStatus = { plan: 'free', monthlyPrice: '€2.99' };
  /** What `purchase` resolves to, or rejects with. */
  purchaseOutcome: PurchaseResult | Error = 'purchased';
  hasRestorablePurchase = false;

  async getStatus(): Promise<BillingStatus> {
    return { ...this.status };
  }

  async purchase(): Promise<PurchaseResult> {
    if (this.purchaseOutcome instanceof Error) throw this.purchaseOutcome;
    if (this.purchaseOutcome === 'purchased') this.status.plan = 'plus';
    return this.purchaseOutcome;
  }

  async restore(): Promise<BillingStatus> {
    if (this.hasRestorablePurchase) this.status.plan = 'plus';
    return this.getStatus();
  }
}
