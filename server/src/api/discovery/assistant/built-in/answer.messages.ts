import type { Locale } from '#text/localized-text.js';

function formatDays(dayCount: number, locale: Locale): string {
  return dayCount.toLocaleString(locale, {
    style: 'unit',
    unit: 'day',
    unitDisplay: 'long',
    numberingSystem: 'latn',
  });
}

// A selection names option values, such as "Black in size 42". It is empty for the product as a whole.
const ENGLISH_MESSAGES = {
  yes: 'Yes.',
  no: 'No.',
  separator: ', ',
  alternativeSeparator: ' or ',
  optionSeparator: ' in ',
  measurementNames: { chestCm: 'chest', waistCm: 'waist', hipsCm: 'hips', footCm: 'foot length' },
  formatSizes: (sizes: string, count: number) => `${count === 1 ? 'size' : 'sizes'} ${sizes}`,
  formatCentimeters: (value: number) => `${value} cm`,
  formatGrams: (value: number) => `${value} g`,
  formatKilograms: (value: number) => `${value} kg`,
  formatRange: (min: string, max: string) => `${min} to ${max}, depending on your choice`,
  describePrice: (selection: string, price: string) => `${selection || 'It'} costs ${price}.`,
  describeTotal: (selection: string, count: number, total: string) =>
    `The total for ${count}${selection && ` in ${selection}`}, before delivery, is ${total}.`,
  describeShortage: (stock: number) => `Only ${stock} left.`,
  describeCheapest: (selection: string, price: string) => `The cheapest is ${selection}, at ${price}.`,
  describeMostExpensive: (selection: string, price: string) =>
    `The most expensive is ${selection}, at ${price}.`,
  describeDiscount: (selection: string, price: string, formerPrice: string) =>
    `${selection || 'It'} is on sale for ${price}, down from ${formerPrice}.`,
  describeNoDiscount: (selection: string) => `${selection || 'It'} is not on sale.`,
  describeShippingWeight: (selection: string, weight: string) =>
    `${selection || 'It'} has a shipping weight of ${weight}.`,
  describeStock: (selection: string, values: string, stock: number, price: string) =>
    `${selection || 'It'} is in stock${values && ` in ${values}`}: ${stock} left${price && `, at ${price}`}.`,
  describeSoldOut: (selection: string) => `${selection || 'It'} is out of stock.`,
  describeMissingOption: () => 'That option is not available.',
  describeOptions: (selection: string, values: string, isOnlyChoice: boolean) =>
    `${selection || 'It'} comes ${isOnlyChoice ? 'only ' : ''}in ${values}.`,
  describeSoldOutValues: (values: string) => `Sold out for now: ${values}.`,
  describeSize: (size: string, measurements: string) => `Size ${size}: ${measurements}.`,
  describeClosestSize: (size: string, measurements: string) =>
    `Size ${size} is the closest match: ${measurements}.`,
  describeStore: (name: string, country: string) =>
    `It is sold by ${name}${country && `, based in ${country}`}.`,
  describeLeadTime: (minDays: number, maxDays: number) =>
    `Orders from this store usually arrive in ${minDays} to ${maxDays} days.`,
  describeReturns: (windowDays: number, isOnlyIfFaulty: boolean) =>
    `You can return it within ${formatDays(windowDays, 'en')} of delivery${isOnlyIfFaulty ? ', but only if it arrives damaged or wrong' : ''}.`,
  describeNoReturns: () => 'It cannot be returned.',
};

export const ANSWER_MESSAGES: Record<Locale, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  ar: {
    yes: 'نعم،',
    no: 'للأسف،',
    separator: '، ',
    alternativeSeparator: ' أو ',
    optionSeparator: ' ',
    measurementNames: { chestCm: 'الصدر', waistCm: 'الخصر', hipsCm: 'الورك', footCm: 'طول القدم' },
    formatSizes: (sizes) => `مقاس ${sizes}`,
    formatCentimeters: (value) => `${value} سم`,
    formatGrams: (value) => `${value} غرام`,
    formatKilograms: (value) => `${value} كغ`,
    formatRange: (min, max) => `بين ${min} و${max} حسب اختيارك`,
    describePrice: (selection, price) => (selection ? `${selection} سعره ${price}.` : `السعر ${price}.`),
    describeTotal: (selection, count, total) =>
      `المجموع لعدد ${count}${selection && ` من ${selection}`}، قبل التوصيل: ${total}.`,
    describeShortage: (stock) => `بقي منه ${stock} فقط.`,
    describeCheapest: (selection, price) => `الأرخص هو ${selection}، بسعر ${price}.`,
    describeMostExpensive: (selection, price) => `الأغلى هو ${selection}، بسعر ${price}.`,
    describeDiscount: (selection, price, formerPrice) =>
      `${selection && `${selection} `}عليه حسم: ${price} بدلاً من ${formerPrice}.`,
    describeNoDiscount: (selection) => `لا يوجد حسم على ${selection || 'هذا المنتج'} حالياً.`,
    describeShippingWeight: (selection, weight) =>
      selection ? `${selection} وزنه للشحن ${weight}.` : `وزن الشحن ${weight}.`,
    describeStock: (selection, values, stock, price) =>
      `${selection || 'المنتج'} متوفر${values && ` في ${values}`}${price && ` بسعر ${price}`}، وبقي منه ${stock}.`,
    describeSoldOut: (selection) => `${selection || 'المنتج'} غير متوفر حالياً.`,
    describeMissingOption: () => 'هذا الخيار غير متوفر.',
    describeOptions: (selection, values, isOnlyChoice) =>
      `يوجد ${selection ? `من ${selection}` : 'منه'} ${values}${isOnlyChoice ? ' فقط' : ''}.`,
    describeSoldOutValues: (values) => `نفد حالياً: ${values}.`,
    describeSize: (size, measurements) => `مقاس ${size}: ${measurements}.`,
    describeClosestSize: (size, measurements) => `الأقرب لك مقاس ${size}: ${measurements}.`,
    describeStore: (name, country) => `يبيعه متجر ${name}${country && `، ومقرّه ${country}`}.`,
    // Arabic counts 3 to 10 with a plural noun, and larger numbers with a singular one.
    describeLeadTime: (minDays, maxDays) =>
      `تصل طلبات هذا المتجر عادةً خلال ${minDays} إلى ${maxDays} ${maxDays > 10 ? 'يوماً' : 'أيام'}.`,
    describeReturns: (windowDays, isOnlyIfFaulty) =>
      `يمكن إرجاعه${isOnlyIfFaulty ? ' فقط إذا وصل متضرراً أو خاطئاً' : ''}، والمهلة ${formatDays(windowDays, 'ar')} من الاستلام.`,
    describeNoReturns: () => 'لا يمكن إرجاعه.',
  },
};

/** Precedes, in an Arabic answer, a fact that has no Arabic wording. */
export const ENGLISH_QUOTE_INTRODUCTION = 'ذكر المتجر بالإنكليزية:';
