import { describe, expect, it } from 'vitest';
import { createServerWithTitles, createTitledProduct, editProduct, searchTitles } from './search-helpers.js';

it.each([
  ['iphone15', 'Case for iPhone 15', 'Case for iPhone 14'],
  ['f91w', 'Watch F-91W', 'Watch F-94W'],
  ['f-91-w', 'Watch F91W', 'Watch F94W'],
  ['wh1000xm5', 'Headset WH-1000XM5', 'Headset WH-1000XM4'],
  ['smg991b', 'Handset SM-G991B', 'Handset SM-G998B'],
  ['spf 50', 'Lotion SPF50', 'Spa towel'],
  ['tplink', 'TP-Link router', 'Uplink cable'],
  ['٤٠٠ مل', 'Conditioner 400ml', 'Conditioner 250ml'],
  ['٥٠ مل', 'عطر ٥٠ مل', 'عطر ٣٠ مل'],
  ['50 ml', 'Cream 50ml', 'Shelf 50 cm'],
  ['400ml', 'بلسم ٤٠٠ مل', 'بلسم ٢٥٠ مل'],
  ['٦٤ جيجا', 'Card 64GB', 'Card 32GB'],
  ['500g', 'Thyme 500 grams', 'Thyme 500 ml'],
  ['1,5l', 'Kettle 1.5L', 'Kettle 5L'],
  ['1.5 litres', 'Kettle 1,5 L', 'Kettle 5L'],
  ['5g', 'Router 5G', 'Saffron 5 g'],
])('matches %s to %s, and not to %s', async (q, expectedTitle, otherTitle) => {
  const server = await createServerWithTitles([expectedTitle, otherTitle]);

  expect(await searchTitles(server, q)).toEqual([expectedTitle]);
});

it('does not read a list of sizes as a decimal', async () => {
  const server = await createServerWithTitles(['Clogs 38,40']);

  expect(await searchTitles(server, '40')).toEqual(['Clogs 38,40']);
});

describe('a SKU', () => {
  async function createServerWithSku() {
    const server = await createServerWithTitles(['Oak shelf 310', 'XL tray']);
    createTitledProduct(server, 'Cheese board', { variants: [{ sku: 'OAK-310-XL' }] });
    return server;
  }

  it.each(['OAK-310-XL', 'oak310xl', 'oak ٣١٠ xl'])('typed as %s finds only its product', async (q) => {
    expect(await searchTitles(await createServerWithSku(), q)).toEqual(['Cheese board']);
  });

  it("finds its product without the variant's suffix", async () => {
    expect(await searchTitles(await createServerWithSku(), 'oak-310')).toContain('Cheese board');
  });

  it('is not matched by its first word', async () => {
    expect(await searchTitles(await createServerWithSku(), 'oak')).toEqual(['Oak shelf 310']);
  });

  it('does not find an unlisted product', async () => {
    const server = await createServerWithTitles([]);
    const { id } = createTitledProduct(server, 'Cheese board', { variants: [{ sku: 'OAK-310' }] });

    editProduct(server, id, 'active = 0');

    expect(await searchTitles(server, 'OAK-310')).toEqual([]);
  });
});
