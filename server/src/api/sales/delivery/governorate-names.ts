import type { LocalizedText } from '#text/localized-text.js';
import type { Governorate } from './delivery.schema.js';

export const GOVERNORATE_NAMES: Record<Governorate, LocalizedText> = {
  akkar: { en: 'Akkar', ar: 'عكار' },
  baalbek_hermel: { en: 'Baalbek-Hermel', ar: 'بعلبك-الهرمل' },
  beirut: { en: 'Beirut', ar: 'بيروت' },
  beqaa: { en: 'Beqaa', ar: 'البقاع' },
  mount_lebanon: { en: 'Mount Lebanon', ar: 'جبل لبنان' },
  nabatieh: { en: 'Nabatieh', ar: 'النبطية' },
  north: { en: 'North', ar: 'الشمال' },
  south: { en: 'South', ar: 'الجنوب' },
};
