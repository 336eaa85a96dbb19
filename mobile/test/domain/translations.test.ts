import { ar } from '../../src/i18n/locales/ar';
import { en } from '../../src/i18n/locales/en';

function listKeys(translations: object, prefix = ''): string[] {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'object'
      ? listKeys(value, `${prefix}${key}.`)
      : prefix + key.replace(/_(zero|one|two|few|many|other)$/, ''),
  );
  return [...new Set(keys)];
}

it('has the same keys in Arabic and English', () => {
  expect(listKeys(ar)).toEqual(listKeys(en));
});

it('uses all six Arabic plural forms on an engine without Intl.PluralRules', async () => {
  delete Intl.PluralRules;
  const { i18n, initializeI18n } = jest.requireActual('../../src/i18n/i18n');
  await initializeI18n();

  const texts = [0, 1, 2, 3, 11, 100].map((count) => i18n.t('common.itemCount', { count, lng: 'ar' }));

  expect(texts).toEqual(['لا منتجات', 'منتج واحد', 'منتجان', '3 منتجات', '11 منتجاً', '100 منتج']);
});
