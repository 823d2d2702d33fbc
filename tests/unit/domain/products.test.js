import { buildOffers, findProSubscription, PRODUCT_IDS } from '../../../src/domain/products';

describe('buildOffers', () => {
  test.each([
    [1.99, 14.99, 37],
    [2.99, 19.99, 44],
    [0.7, 4.2, 50],
    [300, 2000, 44],
    [1, 12, 0],
    [1, 15, 0],
  ])(
    'the monthly price %d and the yearly price %d give savingPercent %i',
    (monthlyPrice, yearlyPrice, expectedPercent) => {
      const offers = buildOffers([
        { id: PRODUCT_IDS.monthly, price: monthlyPrice },
        { id: PRODUCT_IDS.yearly, price: yearlyPrice },
      ]);

      expect(offers).toMatchObject([
        { period: 'yearly', savingPercent: expectedPercent },
        { period: 'monthly', savingPercent: 0 },
      ]);
    },
  );

  test('savingPercent is 0 without a monthly product', () => {
    const offers = buildOffers([{ id: PRODUCT_IDS.yearly, price: 14.99 }]);

    expect(offers).toMatchObject([{ period: 'yearly', savingPercent: 0 }]);
  });
});

describe('findProSubscription', () => {
  test('returns the subscription with the latest expiresAt', () => {
    const monthly = { productId: PRODUCT_IDS.monthly, expiresAt: '2027-02-01T12:00:00Z' };
    const yearly = { productId: PRODUCT_IDS.yearly, expiresAt: '2027-09-01T12:00:00Z' };

    expect(findProSubscription([monthly, yearly])).toBe(yearly);
  });

  test('returns null when no productId is in PRODUCT_IDS', () => {
    expect(findProSubscription([{ productId: 'app.glint.brushing.other' }])).toBeNull();
  });
});
