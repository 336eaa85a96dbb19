import type { Locale } from '../../../http/schemas.js';

const ENGLISH_MESSAGES = {
  separator: ', ',
  measurementNames: { chestCm: 'chest', waistCm: 'waist', hipsCm: 'hips', footCm: 'foot length' },
  formatSize: (size: string) => `size ${size}`,
  formatCentimeters: (value: number) => `${value} cm`,
  formatGrams: (value: number) => `${value} g`,
  formatKilograms: (value: number) => `${value} kg`,
  formatRange: (min: string, max: string) => `${min} to ${max}, depending on the option`,
  describePrice: (selection: string, price: string) =>
    selection ? `In ${selection}, it costs ${price}.` : `It costs ${price}.`,
  describeDiscount: (price: string, formerPrice: string) =>
    `It is on sale for ${price}, down from ${formerPrice}.`,
  describeWeight: (selection: string, weight: string) =>
    selection ? `In ${selection}, it weighs ${weight}.` : `It weighs ${weight}.`,
  describeStock: (selection: string, stock: number) =>
    `It is in stock${selection && ` in ${selection}`}: ${stock} left.`,
  describeSoldOut: (selection: string) => `It is out of stock${selection && ` in ${selection}`}.`,
  describeMissingOption: () => 'That option is not available.',
  describeOptions: (values: string) => `It comes in ${values}.`,
  describeSoldOutValues: (values: string) => `Sold out for now: ${values}.`,
  describeSizeChart: (rows: string) => `The size chart gives ${rows}.`,
  formatSizeRow: (size: string, measurements: string) => `${measurements} for ${size}`,
  describeClosestSize: (size: string, measurements: string) =>
    `The closest size in the chart is ${size} (${measurements}).`,
  describeStore: (name: string, country: string) =>
    `It is sold by ${name}${country && `, based in ${country}`}.`,
  describeLeadTime: (minDays: number, maxDays: number) =>
    `Orders from this store usually arrive in ${minDays} to ${maxDays} days.`,
};

export const ANSWER_MESSAGES: Record<Locale, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  ar: {
    separator: '، ',
    measurementNames: { chestCm: 'الصدر', waistCm: 'الخصر', hipsCm: 'الورك', footCm: 'طول القدم' },
    formatSize: (size) => `مقاس ${size}`,
    formatCentimeters: (value) => `${value} سم`,
    formatGrams: (value) => `${value} غرام`,
    formatKilograms: (value) => `${value} كغ`,
    formatRange: (min, max) => `من ${min} إلى ${max} بحسب الخيار`,
    describePrice: (selection, price) =>
      selection ? `سعر الخيار ${selection} هو ${price}.` : `السعر ${price}.`,
    describeDiscount: (price, formerPrice) => `عليه تخفيض: ${price} بدلاً من ${formerPrice}.`,
    describeWeight: (selection, weight) =>
      selection ? `وزن الخيار ${selection} هو ${weight}.` : `الوزن ${weight}.`,
    describeStock: (selection, stock) =>
      `${selection ? `الخيار ${selection}` : 'المنتج'} متوفر، والكمية المتبقية ${stock}.`,
    describeSoldOut: (selection) => `${selection ? `الخيار ${selection}` : 'المنتج'} غير متوفر حالياً.`,
    describeMissingOption: () => 'هذا الخيار غير متوفر.',
    describeOptions: (values) => `يأتي بهذه الخيارات: ${values}.`,
    describeSoldOutValues: (values) => `نفد حالياً: ${values}.`,
    describeSizeChart: (rows) => `بحسب جدول المقاسات: ${rows}.`,
    formatSizeRow: (size, measurements) => `${measurements} لمقاس ${size}`,
    describeClosestSize: (size, measurements) => `أقرب مقاس في الجدول هو ${size} (${measurements}).`,
    describeStore: (name, country) => `يبيعه متجر ${name}${country && `، ومقرّه ${country}`}.`,
    describeLeadTime: (minDays, maxDays) =>
      `مدة وصول طلبات هذا المتجر بالأيام: من ${minDays} إلى ${maxDays} عادةً.`,
  },
};
