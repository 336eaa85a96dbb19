import { expect, it } from 'vitest';
import { generateArabicLabel, type LabelSource } from '#api/catalog/labels/arabic-label.js';
import { readVocabularyDirectory, readVocabularyFile } from '#text/vocabulary-files.js';

function getLabel(title: string, fields: Partial<LabelSource> = {}) {
  return generateArabicLabel({ title, productType: '', tags: '', background: '', colours: [], ...fields });
}

it.each([
  ['Black Linen Dress', 'فستان كتان أسود'],
  ['Cotton Skirt in Black', 'تنورة قطن سوداء'],
  ['Red Wool Socks', 'جوارب صوف حمراء'],
  ['Vegan Leather Backpack - Brown', 'حقيبة ظهر جلد صناعي بنية'],
])('makes the colour agree with the noun: %s', (title, expected) => {
  expect(getLabel(title)).toBe(expected);
});

it.each([
  ['Shirt Dress', 'فستان'],
  ['Dress Shirt', 'قميص'],
  ['Table Lamp 40 cm', 'مصباح'],
  ['Set of 4 Mugs', 'كوب'],
  ['Backpack with Laptop Sleeve', 'حقيبة ظهر'],
  ['2 in 1 Shampoo', 'شامبو'],
  ['The Luna - Wrap Skirt', 'تنورة'],
  ['Wool Coat Chocolate', 'معطف صوف'],
  ['Lip Balm Honey', 'مرطّب شفاه'],
  ['Laptop Stand', 'حامل لابتوب'],
])('finds the head noun: %s', (title, expected) => {
  expect(getLabel(title)).toBe(expected);
});

it.each([
  ['Robe chemise en lin noire', 'فستان كتان أسود'],
  ['Sac à dos en cuir marron', 'حقيبة ظهر جلد بنية'],
  ["Boucles d'oreilles dorées Léa", 'أقراط ذهبية'],
  ['Lot de 2 tasses en grès', 'كوب سيراميك'],
  ['Baskets blanches', 'حذاء رياضي أبيض'],
  ['Table basse Oslo', 'طاولة قهوة'],
  ['Huile d’olive vierge extra 50 cl', 'زيت زيتون'],
  ['Kadın Siyah Keten Gömlek Elbise', 'فستان كتان أسود'],
  ['HAKİKİ DERİ SIRT ÇANTASI', 'حقيبة ظهر جلد'],
  ['Erkek Oduncu Gömleği Mavi', 'قميص أزرق'],
  ['Porselen Kahve Fincanı Seti', 'فنجان بورسلان'],
])('reads French and Turkish: %s', (title, expected) => {
  expect(getLabel(title)).toBe(expected);
});

it.each([
  ['Wireless Headset', {}, 'سماعات'],
  ['Sealed Headset', { productType: 'Bicycle parts' }, 'رولمان مقود دراجة'],
  ['Figaro Chain', { tags: 'jewelry, gifts' }, 'سلسلة'],
  ['Mini Pump', { background: 'Fits under any bike saddle.' }, 'منفاخ'],
  ['Pointed Pump', { productType: "Women's shoes" }, 'حذاء بكعب'],
  ['Rope Collar', { productType: 'Dogs' }, 'طوق للحيوانات'],
])('takes the sense of %s from its context', (title, fields, expected) => {
  expect(getLabel(title, fields)).toBe(expected);
});

it.each([
  ['The Nomad', { productType: 'Shoes > Sandals > Women' }, 'صندل'],
  ['The Nomad', { tags: 'new, sunglasses' }, 'نظارات شمسية'],
  ['Vanilla Cupcake', { productType: 'Candles' }, 'شمعة'],
])("names the model %s by the supplier's words %j", (title, fields, expected) => {
  expect(getLabel(title, fields)).toBe(expected);
});

it.each([
  ['an ambiguous noun', 'Headset', {}],
  ['an unknown head noun', 'Bicycle Dynamo', {}],
  ['a noun that only says what the product is for', 'Dynamo for Bicycles', {}],
  ['a type that lists several kinds', 'The Nomad', { productType: 'Hats & scarves' }],
  ['a holder of something unknown', 'Dynamo Holder', {}],
  ['a model name that is a French noun', 'Collier', { background: 'Made by hand for the beach.' }],
  ['a title in Arabic', 'فستان Dress', {}],
])('gives no label for %s', (_reason, title, fields) => {
  expect(getLabel(title, fields)).toBeNull();
});

it('uses the only colour option', () => {
  expect(getLabel('Wrap Skirt', { colours: ['Navy'] })).toBe('تنورة كحلية');
});

it.each([
  ['Black Wrap Skirt', ['Black', 'Red']],
  ['Wrap Skirt', ['Black/Floral']],
  ['Black and White Skirt', []],
  ['Skirt with Red Leather Belt', []],
  ['Gold Button Skirt', []],
])('names no colour for %s in %j', (title, colours) => {
  expect(getLabel(title, { colours })).toBe('تنورة');
});

it('does not read a shade as a material', () => {
  expect(getLabel('Coat in Teak')).toBe('معطف');
});

it('does not read a flavour as a colour', () => {
  expect(getLabel('Orange Juice')).toBe('عصير');
});

it('has cues for every domain whose names need context', () => {
  const cuedDomains = readVocabularyFile('labels/domain-cues.txt').map(({ section }) => section);
  const rows = readVocabularyDirectory('labels/nouns').filter(({ columns }) =>
    columns.flat().some((name) => name.includes('?')),
  );

  expect(rows.filter(({ section }) => !cuedDomains.includes(section))).toEqual([]);
});
