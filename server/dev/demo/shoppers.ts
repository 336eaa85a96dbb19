import { insertUser } from '#api/accounts/users/users.repository.js';
import { createAddress } from '#api/sales/addresses/addresses.service.js';
import type { Governorate } from '#api/sales/delivery/delivery.schema.js';
import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import type { DemoContext } from './context.js';

type Profile = [displayName: string, governorate: Governorate, city: string, street: string];

// The names are handles, so that none can be taken for a real person.
const PROFILES = {
  closet: ['linen.days', 'mount_lebanon', 'Jbeil', 'Old Souk Road'],
  balcony: ['بلكونة_خضرا', 'north', 'طرابلس', 'شارع الميناء'],
  runner: ['corniche_5k', 'beirut', 'Ain El Mreisseh', 'Paris Avenue'],
  film: ['beirut35mm', 'beirut', 'Gemmayze', 'Gouraud Street'],
  home: ['زاوية_البيت', 'south', 'صيدا', 'الكورنيش البحري'],
  trails: ['cedar.trails', 'north', 'Bcharre', 'Cedars Road'],
  coffee: ['ركوة_الصبح', 'beqaa', 'زحلة', 'البولفار'],
  student: ['bliss.street.notes', 'beirut', 'Hamra', 'Bliss Street'],
  sea: ['بحر_صور', 'south', 'صور', 'شارع الآثار'],
  desk: ['tidy_desk', 'mount_lebanon', 'Antelias', 'Main Road'],
  thyme: ['زعتر_وزيت', 'nabatieh', 'النبطية', 'شارع السوق'],
  hoops: ['sunday.hoops', 'mount_lebanon', 'Jounieh', 'Seaside Road'],
  jasmine: ['ياسمينة_الدار', 'mount_lebanon', 'عاليه', 'شارع البلدية'],
  thrift: ['badaro.finds', 'beirut', 'Badaro', 'Badaro Street'],
  orchard: ['تفاح_عكار', 'akkar', 'حلبا', 'الطريق العام'],
  lemonade: ['batroun.lemonade', 'north', 'Batroun', 'Harbour Road'],
  books: ['رف_الكتب', 'beirut', 'رأس النبع', 'شارع الجامعة'],
  studio: ['studio.upstairs', 'beirut', 'Achrafieh', 'Sassine Square'],
  pines: ['صنوبر_المتن', 'mount_lebanon', 'برمانا', 'الشارع الرئيسي'],
  vines: ['vineyard_walks', 'beqaa', 'Chtaura', 'Damascus Road'],
  prank: ['ghost_order', 'beirut', 'Verdun', 'Verdun Street'],
  spam: ['best.deals.4u', 'beirut', 'Mazraa', 'Corniche El Mazraa'],
  leaver: ['moving.abroad', 'mount_lebanon', 'Baabda', 'Palace Road'],
} satisfies Record<string, Profile>;

/** `test` is the test shopper. */
export type ShopperKey = keyof typeof PROFILES | 'test';

const PROFILE_KEYS = Object.keys(PROFILES) as (keyof typeof PROFILES)[];
const EXCEPTIONAL_KEYS: ShopperKey[] = ['prank', 'spam', 'leaver'];
export const REGULAR_SHOPPER_KEYS = PROFILE_KEYS.filter((key) => !EXCEPTIONAL_KEYS.includes(key));

export function getShopperPhone(key: keyof typeof PROFILES): string {
  return `+96130001${String(PROFILE_KEYS.indexOf(key)).padStart(2, '0')}`;
}

export function registerShopper({ database, clock }: StorageContext, key: keyof typeof PROFILES): string {
  const [displayName, governorate, city, street] = PROFILES[key];
  const isArabic = /\p{Script=Arabic}/u.test(displayName);
  const phone = getShopperPhone(key);
  const userId = insertUser(database, {
    email: `${key}@wislet.test`,
    phone,
    passwordHash: null,
    role: 'shopper',
    displayName,
    locale: isArabic ? 'ar' : 'en',
    createdAt: getTimestamp(clock),
  });
  createAddress(database, userId, {
    recipientName: displayName,
    governorate,
    city,
    street,
    building: isArabic ? 'بناية الياسمين' : 'Block B',
    floor: '2',
    landmark: '',
    phone,
    isDefault: true,
  });
  return userId;
}

/** A shopper registers, with an address, when they first act. */
export function getShopperId(context: DemoContext, key: ShopperKey): string {
  if (key !== 'test' && !context.shopperIdsByKey.has(key)) {
    context.shopperIdsByKey.set(key, registerShopper(context, key));
  }
  return context.shopperIdsByKey.get(key) ?? '';
}
