import { createAccountServices } from '@/services/account';

jest.mock('@sentry/react-native', () => ({}));
jest.mock('@/modules/store-billing', () => ({
  loadPlatformStore: () => ({
    getProducts: async (productIds: string[]) => productIds.map((id) => ({ id, displayPrice: '$1', price: 1 })),
  }),
}));

test('a release with a server address offers both plans', async () => {
  const { billing } = createAccountServices('https://api.castquill.example');

  expect(await billing.getPlans()).toHaveLength(2);
});

test('a release without a server address starts, and offers no plan', async () => {
  const { billing } = createAccountServices('');

  await expect(billing.getPlans()).rejects.toThrow('EXPO_PUBLIC_API_URL');
});
