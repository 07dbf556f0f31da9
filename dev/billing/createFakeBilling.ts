import type { Billing, Product, StoreEntitlement } from '@/device/Billing';

const PRODUCTS: Product[] = [
  { id: 'monthly', localizedPrice: '$2.99', price: 2.99, currency: 'USD' },
  { id: 'annual', localizedPrice: '$19.99', price: 19.99, currency: 'USD' },
  { id: 'lifetime', localizedPrice: '$49.99', price: 49.99, currency: 'USD' },
];

export interface FakeBilling extends Billing {
  /** What the store account owns. Set 'family' for family sharing, and 'none' for a lapse. */
  source: StoreEntitlement['source'];
  /** While false, every call rejects. */
  isReachable: boolean;
  /** Rejects the next call of `method`. */
  failOnce(method: keyof Billing): void;
  cancelNextPurchase(): void;
}

/** A store with fixed prices that charges nothing. */
export function createFakeBilling(): FakeBilling {
  const failingMethods = new Set<keyof Billing>();
  let isNextPurchaseCancelled = false;

  function requireStore(method: keyof Billing): void {
    if (failingMethods.delete(method) || !billing.isReachable) throw new Error(`The fake store refused ${method}.`);
  }

  function getEntitlement(): StoreEntitlement {
    return { fullAccess: billing.source !== 'none', source: billing.source };
  }

  const billing: FakeBilling = {
    source: 'none',
    isReachable: true,
    failOnce: (method) => void failingMethods.add(method),
    cancelNextPurchase() {
      isNextPurchaseCancelled = true;
    },
    async getProducts() {
      requireStore('getProducts');
      return PRODUCTS;
    },
    async purchase(id) {
      requireStore('purchase');
      if (isNextPurchaseCancelled) {
        isNextPurchaseCancelled = false;
        return 'cancelled';
      }
      billing.source = id;
      return getEntitlement();
    },
    async restore() {
      requireStore('restore');
      return getEntitlement();
    },
    async entitlement() {
      requireStore('entitlement');
      return getEntitlement();
    },
  };
  return billing;
}
