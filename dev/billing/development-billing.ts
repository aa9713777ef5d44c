import type { Client } from 'openapi-fetch';

import { readData, type ApiClient } from '../../src/api/api-client.ts';
import type { Billing, BillingStatus } from '../../src/services/billing/billing.ts';
import { createServerBilling } from '../../src/services/billing/server-billing.ts';
import { requestPayment } from './test-store.ts';

/** The development server's routes, which the OpenAPI file leaves out. */
interface PurchasePaths {
  '/dev/purchases': { post: { responses: { 204: { content?: never } } } };
  '/dev/purchases/offer': {
    get: { responses: { 200: { content: { 'application/json': { monthlyPrice: string } } } } };
  };
}

export function createDevelopmentBilling(api: ApiClient): Billing {
  const serverBilling = createServerBilling(api);
  const store = api as unknown as Client<PurchasePaths>;

  async function getStatus(): Promise<BillingStatus> {
    const offer = await readData(store.GET('/dev/purchases/offer'));
    return { ...(await serverBilling.getStatus()), ...offer };
  }

  return {
    getStatus,
    restore: getStatus,
    purchase: async () => {
      const answer = await requestPayment();
      if (answer === 'cancel') return 'cancelled';
      if (answer === 'decline') throw new Error('The test store declined the payment');
      await store.POST('/dev/purchases');
      return 'purchased';
    },
  };
}
