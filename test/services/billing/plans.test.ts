import type { Product, ProductId } from '@/device/Billing';
import { createPlans } from '@/services/billing/plans';

function createProduct(id: ProductId, price: number, currency = 'USD'): Product {
  return { id, price, currency, localizedPrice: `${price} ${currency}` };
}

test('plans are ordered annual, monthly, lifetime', () => {
  const plans = createPlans([createProduct('lifetime', 50), createProduct('monthly', 3), createProduct('annual', 20)]);
  expect(plans.map((plan) => plan.id)).toEqual(['annual', 'monthly', 'lifetime']);
});

test('the annual saving is rounded down', () => {
  const [annual] = createPlans([createProduct('annual', 24.12), createProduct('monthly', 4)]);
  expect(annual).toMatchObject({ savingPercent: 49, pricePerMonth: expect.closeTo(2.01) });
});

test.each([
  ['is not cheaper', [createProduct('monthly', 2)]],
  ['has another currency', [createProduct('monthly', 300, 'JPY')]],
  ['has no monthly plan to compare with', []],
])('no saving is claimed when the annual plan %s', (_name, otherProducts) => {
  const [annual] = createPlans([createProduct('annual', 24), ...otherProducts]);
  expect(annual?.savingPercent).toBeNull();
});
