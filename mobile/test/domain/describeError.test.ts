import { AxiosError } from 'axios';
import { describeError } from '../../src/i18n/describeError';
import { i18n, initializeI18n } from '../../src/i18n/i18n';

async function describeLimit(locale: string, code: string, retryAfterSeconds?: number) {
  await initializeI18n();
  await i18n.changeLanguage(locale);
  const data = { status: 429, code, retryAfterSeconds };
  return describeError(Object.assign(new AxiosError(), { response: { status: 429, data } }));
}

it.each([
  ['rate_limited', 5, 'in a minute'],
  ['rate_limited', 900, 'in 15 minutes'],
  ['quota_reached', 3599, 'in an hour'],
  ['quota_reached', 86_390, 'in 24 hours'],
  ['code_limit_reached', 3601, 'in 2 hours'],
])('ends %s with retryAfterSeconds %i in "%s"', async (code, retryAfterSeconds, expected) => {
  expect(await describeLimit('en', code, retryAfterSeconds)).toContain(`try again ${expected}.`);
});

it.each([
  [60, 'بعد دقيقة.'],
  [120, 'بعد دقيقتين.'],
  [300, 'بعد 5 دقائق.'],
  [900, 'بعد 15 دقيقة.'],
  [3600, 'بعد ساعة.'],
  [7200, 'بعد ساعتين.'],
  [10_800, 'بعد 3 ساعات.'],
  [86_400, 'بعد 24 ساعة.'],
])('uses the Arabic plural form for retryAfterSeconds %i', async (retryAfterSeconds, expected) => {
  expect(await describeLimit('ar', 'quota_reached', retryAfterSeconds)).toContain(expected);
});

it('names no delay without retryAfterSeconds', async () => {
  expect(await describeLimit('en', 'rate_limited')).toBe('Too many tries. Wait a few minutes.');
});
