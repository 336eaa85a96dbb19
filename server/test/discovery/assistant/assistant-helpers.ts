import { createTestProduct, createTestStore, type TestProductFields } from '../../support/catalog.js';
import { createTestServer } from '../../support/test-server.js';
import { createShopper } from '../../support/users.js';

const SHIRT = {
  title: { en: 'Linen shirt', ar: 'قميص كتان' },
  description: {
    en: 'It has one pocket on the chest. Machine wash at 30°C. The length is 74 cm.',
    ar: 'له جيب واحد على الصدر. يُغسل في الغسالة على 30 درجة. الطول 74 سم.',
  },
  attributes: [
    { name: { en: 'Material', ar: 'الخامة' }, value: { en: '100% linen', ar: 'كتان 100%' } },
    { name: { en: 'Made in', ar: 'بلد الصنع' }, value: { en: 'Portugal', ar: 'البرتغال' } },
    { name: { en: 'Warranty', ar: 'الكفالة' }, value: { en: '1 year', ar: 'سنة' } },
  ],
  variants: [
    {
      options: { size: 'M', colour: 'White' },
      priceCents: 3400,
      stock: 8,
      weightGrams: 210,
      measurements: { chestCm: 96 },
    },
    {
      options: { size: 'L', colour: 'White' },
      priceCents: 3400,
      stock: 0,
      weightGrams: 210,
      measurements: { chestCm: 102 },
    },
    {
      options: { size: 'L', colour: 'Blue' },
      priceCents: 3650,
      stock: 3,
      weightGrams: 210,
      measurements: { chestCm: 102 },
    },
  ],
};

type ServerOverrides = Parameters<typeof createTestServer>[0];

/** Starts a server with one product, and a shopper who asks about it. */
export async function createProductChat(
  productFields: TestProductFields,
  overrides?: ServerOverrides,
  locale: 'ar' | 'en' = 'en',
) {
  const server = await createTestServer(overrides);
  server.runWorkerTasksInline();
  const product = createTestProduct(server, {
    ...productFields,
    storeId: createTestStore(server, { name: 'Khayt' }),
  });
  const shopper = createShopper(server, { locale });
  return {
    server,
    product,
    shopper,
    askQuestion: (text: string, client = shopper) =>
      client.post(`/products/${product.id}/ask`).send({ text }),
    getChat: async (client = shopper) => (await client.get(`/products/${product.id}/chat`).expect(200)).body,
  };
}

export function createShirtChat(overrides?: ServerOverrides, locale?: 'ar' | 'en') {
  return createProductChat(SHIRT, overrides, locale);
}
