import { readData, type ApiClient } from '../../api/api-client.ts';
import type { Billing, BillingStatus } from './billing.ts';

/** The billing of a build without a store library: it reads the plan and cannot take payment. */
export function createServerBilling(api: ApiClient): Billing {
  async function getStatus(): Promise<BillingStatus> {
    const { plan } = await readData(api.GET('/v1/entitlements/cool'));
    return { plan };
  }

  return { getStatus, purchase: async () => 'unavailable', restore: getStatus };
}
