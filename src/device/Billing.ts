export type ProductId = 'monthly' | 'annual' | 'lifetime';

export interface Product {
  id: ProductId;
  localizedPrice: string;
  /** In major units of `currency`, for comparing plans. */
  price: number;
  currency: string;
}

export const ENTITLEMENT_SOURCES = ['monthly', 'annual', 'lifetime', 'family', 'none'] as const;

export interface StoreEntitlement {
  fullAccess: boolean;
  source: (typeof ENTITLEMENT_SOURCES)[number];
}

/** The build has no app store, so no retry can succeed. */
export class BillingUnavailableError extends Error {
  override name = 'BillingUnavailableError';
}

/** An app store. Every method rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<StoreEntitlement | 'cancelled'>;
  restore(): Promise<StoreEntitlement>;
  entitlement(): Promise<StoreEntitlement>;
}
