import type { Product, ProductId } from '@/device/Billing';

const PLAN_ORDER: ProductId[] = ['annual', 'monthly', 'lifetime'];
const MONTHS_PER_YEAR = 12;

export interface Plan extends Product {
  /** Null except for the annual plan. */
  pricePerMonth: number | null;
  /** The annual plan's saving over twelve monthly payments, rounded down. Null when there is none. */
  savingPercent: number | null;
}

function getSavingPercent(annual: Product, monthly: Product | undefined): number | null {
  if (monthly?.currency !== annual.currency) return null;
  const yearlyCost = monthly.price * MONTHS_PER_YEAR;
  const percent = Math.floor(((yearlyCost - annual.price) * 100) / yearlyCost);
  return percent > 0 ? percent : null;
}

/** Returns the store's products in the Paywall's order. */
export function createPlans(products: Product[]): Plan[] {
  const monthly = products.find((product) => product.id === 'monthly');
  return PLAN_ORDER.flatMap((id) => products.filter((product) => product.id === id)).map((product) => ({
    ...product,
    pricePerMonth: product.id === 'annual' ? product.price / MONTHS_PER_YEAR : null,
    savingPercent: product.id === 'annual' ? getSavingPercent(product, monthly) : null,
  }));
}
