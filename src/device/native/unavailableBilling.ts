import { BillingUnavailableError, type Billing } from '../Billing';

async function rejectStoreRequest(): Promise<never> {
  throw new BillingUnavailableError('This build has no Billing implementation for an app store.');
}

/** The Billing of a build without an app store: it sells nothing and grants nothing. */
export const unavailableBilling: Billing = {
  getProducts: rejectStoreRequest,
  purchase: rejectStoreRequest,
  restore: rejectStoreRequest,
  entitlement: async () => ({ fullAccess: false, source: 'none' }),
};
