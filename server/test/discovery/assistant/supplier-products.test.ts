import { describe, expect, it } from 'vitest';
import type { TestProductFields } from '../../support/catalog.js';
import { createProductChat } from './assistant-helpers.js';

function buildProduct(
  title: string,
  description: string,
  variants?: TestProductFields['variants'],
): TestProductFields {
  return { title: { en: title, ar: '' }, description: { en: description, ar: '' }, attributes: [], variants };
}

// As suppliers write them: in English only, with the facts among advertising prose.
const PRODUCTS = {
  perfume: buildProduct('Fig perfume', 'A green scent.', [
    { options: { size: '50 ml' }, priceCents: 3600, stock: 4 },
  ]),
  cologne: buildProduct('Cedar cologne 50 ml', 'A dry scent.', [{ priceCents: 3600 }]),
  phone: buildProduct('Nova phone', 'A bright screen.', [
    { options: { model: '8GB RAM, 128GB' }, priceCents: 20_000 },
    { options: { model: '12GB RAM, 256GB' }, priceCents: 26_000 },
  ]),
  tablet: buildProduct('Nova tablet', 'A bright screen.', [
    { options: { storage: '64GB' } },
    { options: { storage: '128GB' } },
  ]),
  mount: buildProduct('Phone mount', 'It holds firm.', [
    { options: { iphone: '5/5S' }, priceCents: 1500 },
    { options: { iphone: '6' }, priceCents: 1800 },
  ]),
  dress: buildProduct(
    'Harbour dress',
    'Our original dress from a Japanese label, guaranteed to turn heads. Clean lines and long sleeves. ' +
      'As soft as cotton. 100% Linen. Made in Portugal. Hand wash cold, do not bleach. Rana is wearing a Small.',
    [
      { options: { size: 'Small', colour: 'White' }, priceCents: 4000, compareAtPriceCents: 5000 },
      { options: { size: 'X-Large', colour: 'Black' }, priceCents: 5000 },
    ],
  ),
  jacket: buildProduct(
    'Field jacket',
    'Two side pockets. Fits true to size.\n\nSIZE | S | M\nCHEST | 92 | 98',
    [{ options: { size: 'S' } }],
  ),
  pump: buildProduct(
    'Pocket pump',
    'Made from Acme know-how and guaranteed to impress, with clean looks, for any ride on your 700x28 tyres or wider.\n\n' +
      '• Includes 16 gram cartridge\n• 95 grams\n• Length 7"',
    [{ weightGrams: 454 }],
  ),
  bracelet: buildProduct(
    'Pond Pearl Bracelet',
    'Braided leather holds an asymmetrical pearl. Color Brown. 100% Leather. Length 7 1/2 inches.',
    [{ options: { colour: 'Brown', material: 'Pearl' } }],
  ),
  ring: buildProduct('Plain ring', 'A quiet classic.', [{ options: { material: 'Steel' } }]),
  cardigan: buildProduct(
    'Pearl Fastened Cardigan',
    'The Pearl Fastened Cardigan is organically graceful. 100% Extrafine Merino Wool.',
    [
      { options: { size: 'Small' }, stock: 0 },
      { options: { size: 'Large' }, stock: 0 },
    ],
  ),
  scarf: buildProduct('Plain scarf', 'A quiet classic.', [
    { options: { colour: 'Grey' } },
    { options: { colour: 'Gray' } },
  ]),
  laptop: buildProduct('13-inch laptop', 'Power: 65 W. An aluminium laptop with 16 GB of memory.', [
    { options: { storage: '256 GB' } },
    { options: { storage: '512 GB' } },
  ]),
  light: buildProduct(
    'Rear light',
    'Its bright beam makes you the hero of every road.\n70 lumens in strobe mode',
  ),
  lotion: {
    ...buildProduct('Almond lotion', 'A light lotion.'),
    attributes: [{ name: { en: 'Volume', ar: 'الحجم' }, value: { en: '50 ml', ar: '50 مل' } }],
  },
};
type ProductName = keyof typeof PRODUCTS;

async function getReply(productName: ProductName, text: string) {
  const { askQuestion } = await createProductChat(PRODUCTS[productName]);
  const { body } = await askQuestion(text).expect(200);
  return { answer: body.answer.replace(/[\u2066\u2069]/g, ''), sources: body.sources };
}

describe.each<[string, [ProductName, string, string][]]>([
  [
    'an option that is not offered',
    [
      ['perfume', 'How much is the 100 ml?', 'That option is not available. It comes only in size 50 ml.'],
      ['cologne', 'How much is the 100 ml?', 'That option is not available. Cedar cologne 50 ml.'],
      ['lotion', 'How much is the 100 ml?', 'That option is not available. Volume: 50 ml.'],
      ['lotion', 'في منو ١٠٠ مل؟', 'هذا الخيار غير متوفر. الحجم: 50 مل.'],
      ['dress', 'do you have a large', 'That option is not available. It comes in sizes Small and X-Large.'],
      ['dress', 'black in small?', 'That option is not available. Size Small comes only in White.'],
    ],
  ],
  [
    'a price',
    [
      ['perfume', 'كم سعره؟', 'السعر $36.00.'],
      ['dress', 'كم سعر الفستان الأسود', 'الأسود سعره $50.00.'],
      ['dress', 'ade 7a2 festen aswad', 'Black costs $50.00.'],
      ['dress', 'ade 7a2 l 2yes l zghir', 'Size Small costs $40.00.'],
      ['cologne', 'How much is the 50 ml?', 'It costs $36.00.'],
      ['mount', 'how much for the iphone 5', 'Iphone: 5/5S costs $15.00.'],
      ['dress', 'which colour is the cheapest', 'The cheapest is White in size Small, at $40.00.'],
      ['dress', 'is the white on sale', 'White in size Small is on sale for $40.00, down from $50.00.'],
      ['perfume', 'عليه شي عرض؟', 'لا يوجد حسم على هذا المنتج حالياً. السعر $36.00.'],
    ],
  ],
  [
    'several units',
    [
      ['perfume', 'How much for 2?', 'The total for 2, before delivery, is $72.00.'],
      ['perfume', 'adde 7a2 tlete', 'The total for 3, before delivery, is $108.00.'],
      ['perfume', 'كم ثمن عطرين؟', 'المجموع لعدد 2، قبل التوصيل: $72.00.'],
      ['perfume', 'I want 20, do you have enough?', 'Only 4 left.'],
      ['perfume', 'I want 3, do you have enough?', 'It is in stock: 4 left, at $36.00.'],
      ['perfume', 'price of five bottles', 'The total for 5, before delivery, is $180.00. Only 4 left.'],
    ],
  ],
  [
    'a sold-out product',
    [['cardigan', 'Which sizes?', 'It comes in sizes Small and Large. It is out of stock.']],
  ],
  [
    'the shipping origin',
    [
      ['dress', 'Where does it ship from?', 'It is sold by Khayt, based in Türkiye.'],
      ['dress', 'Is it shipped from Lebanon?', 'It is sold by Khayt, based in Türkiye.'],
      ['dress', 'من وين بينشحن؟', 'يبيعه متجر Khayt، ومقرّه تركيا.'],
    ],
  ],
  [
    'a stated value',
    [
      ['bracelet', 'What is it made of?', '100% Leather.'],
      ['bracelet', 'Is the leather real?', '100% Leather.'],
      ['bracelet', 'How long is the pearl bracelet?', 'Length 7 1/2 inches.'],
      ['ring', 'What is it made of?', 'It comes only in Steel.'],
      ['laptop', 'How much memory?', 'An aluminium laptop with 16 GB of memory.'],
      ['laptop', 'How much RAM?', 'An aluminium laptop with 16 GB of memory.'],
      ['laptop', 'Does it have 16GB RAM?', 'An aluminium laptop with 16 GB of memory.'],
      ['laptop', 'How much storage?', 'It comes in 256 GB and 512 GB.'],
      ['laptop', 'What is the screen size?', '13-inch laptop.'],
      ['light', 'How bright is it?', '70 lumens in strobe mode.'],
      ['phone', 'How much RAM?', 'It comes in 8GB RAM, 128GB and 12GB RAM, 256GB.'],
      ['perfume', 'how many ml is it', 'It comes only in size 50 ml.'],
      ['pump', 'How much does it weigh?', '95 grams.'],
      ['dress', 'what is it made of', '100% Linen.'],
      ['dress', 'what size is the model wearing', 'Rana is wearing a Small.'],
      ['jacket', 'what is the chest measurement', 'CHEST: S 92, M 98.'],
    ],
  ],
  [
    'an English fact in Arabic',
    [
      ['dress', 'شو قماشتو؟', '100% كتان.'],
      ['bracelet', 'ما الخامة؟', '100% جلد.'],
      ['cardigan', 'ما الخامة؟', '100% صوف ميرينو فائق النعومة.'],
      ['laptop', 'كم الرام؟', 'ذكر المتجر بالإنكليزية:\nAn aluminium laptop with 16 GB of memory.'],
      ['scarf', 'شو الألوان؟', 'يوجد منه Grey وGray.'],
      ['dress', 'أين صنع؟', 'صُنع في البرتغال.'],
      ['dress', 'كيف أغسله؟', 'الغسل باليد بماء بارد، ممنوع استعمال المبيّض.'],
      ['pump', 'قديش طولو؟', 'الطول 7 إنش.'],
      ['jacket', 'هل القياس صغير؟', 'المقاس مطابق للمعتاد.'],
      ['jacket', 'هل له جيوب؟', 'ذكر المتجر بالإنكليزية:\nTwo side pockets.'],
    ],
  ],
])('%s', (_topic, cases) => {
  it.each(cases)('about the %s, answers "%s"', async (productName, text, expectedAnswer) => {
    expect((await getReply(productName, text)).answer).toBe(expectedAnswer);
  });
});

it.each<[ProductName, string]>([
  ['lotion', 'What is the price per 100 ml?'],
  ['bracelet', 'Is the pearl real?'],
  ['bracelet', 'How big is the pearl?'],
  ['bracelet', 'قديش حجم اللولو؟'],
  ['bracelet', 'Is it gold?'],
  ['bracelet', 'هل هو ذهب؟'],
  ['cardigan', 'Are the pearls real?'],
  ['cardigan', 'هل اللؤلؤ طبيعي؟'],
  ['laptop', 'What is the voltage?'],
  ['light', 'Is it dimmable?'],
  ['tablet', 'How much RAM?'],
  ['dress', 'Is it original?'],
  ['dress', 'هل القياس صغير؟'],
  ['dress', 'is there a guarantee'],
  ['dress', 'how long are the sleeves'],
  ['dress', 'how much for one black and two white'],
  ['pump', 'how long is the hose'],
  ['pump', 'how wide is it'],
  ['pump', 'where is it made'],
  ['pump', 'does it come with a box'],
])('about the %s, does not know "%s"', async (productName, text) => {
  expect((await getReply(productName, text)).sources).toEqual([]);
});

it('isolates a mixed fraction in an Arabic answer', async () => {
  const { askQuestion } = await createProductChat(PRODUCTS.bracelet);

  const { body } = await askQuestion('قديش طولو؟').expect(200);

  expect(body.answer).toBe('الطول \u20667 1/2\u2069 إنش.');
});

it('suggests no question that the description only shares words with', async () => {
  const { getChat } = await createProductChat(PRODUCTS.pump);

  expect((await getChat()).suggestedQuestions).toMatchObject([
    { en: 'What are its dimensions?' },
    { en: 'How much does it weigh?' },
    { en: 'Is it in stock?' },
    { en: 'Who sells it?' },
  ]);
});
