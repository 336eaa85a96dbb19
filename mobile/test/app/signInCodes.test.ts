import { randomInt } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { MINUTE_MS } from 'wislet-client/time';
import { fillFields, pressButtons, pressControl } from '../support/actions';
import { createUniqueWord, operator, readLatestCode, registerShopper, TEST_PASSWORD } from '../support/api';
import { advanceClock } from '../support/clock';
import { pressAndLoseResponse } from '../support/lostResponse';
import { interceptRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function fillPhoneForm() {
  const phone = `+96170${randomInt(100_000, 999_999)}`;
  await renderApp({ path: 'profile', isFirstLaunch: true });
  await fillFields({ 'Mobile number': phone });
  return phone;
}

async function receivePhoneCode() {
  const phone = await fillPhoneForm();
  await pressButtons('Send me a code');
  await screen.findByText('Enter your code');
  const code = await readLatestCode(phone);
  return { phone, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function fillEmailForm(email: string) {
  await renderApp({ path: 'profile', isFirstLaunch: true });
  await pressControl('Email', 'radio');
  await fillFields({ 'Email address': email });
}

describe('a retry after a lost response', () => {
  it('reaches the code step without a second SMS', async () => {
    const phone = await fillPhoneForm();
    await pressAndLoseResponse('Send me a code', 'POST /auth/phone/request');
    const code = await readLatestCode(phone);

    await pressButtons('Send me a code');

    expect(await screen.findByText(/We sent a code by SMS/)).toBeOnTheScreen();
    expect(await readLatestCode(phone)).toBe(code);
  });

  it('signs in with the phone code', async () => {
    await fillFields({ '6-digit code': (await receivePhoneCode()).code });
    await pressAndLoseResponse('Continue', 'POST /auth/phone/verify');

    await pressButtons('Try again');

    expect(await screen.findByText('Welcome to Wislet')).toBeOnTheScreen();
  });

  it('completes a password reset', async () => {
    const { email } = await registerShopper();
    await fillEmailForm(email);
    await pressButtons('Forgot password?');
    await screen.findByText('Choose a new password');
    await fillFields({ '6-digit code': await readLatestCode(email), 'New password': 'another-password' });
    await pressAndLoseResponse('Save and sign in', 'POST /auth/password-reset/confirm');

    await pressButtons('Try again');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  it('completes a registration', async () => {
    const email = `${createUniqueWord()}@wislet.test`;
    await fillEmailForm(email);
    await pressButtons('Create account');
    await fillFields({ 'Your name': 'Email Shopper', Password: TEST_PASSWORD });
    await pressAndLoseResponse('Create account', 'POST /auth/register');

    await pressButtons('Try again');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });
});

describe('a code requested within a minute of another', () => {
  async function requestSecondCode() {
    const phone = await fillPhoneForm();
    await operator.post('/auth/phone/request', { phone });
    await pressButtons('Send me a code');
    return phone;
  }

  it('says how long to wait, and not that it was sent', async () => {
    await requestSecondCode();

    expect(await screen.findByText(/^Wait \d+ seconds/)).toBeOnTheScreen();
    expect(screen.queryByText(/We sent it/)).not.toBeOnTheScreen();
  });

  it('says when the wait is over', async () => {
    await requestSecondCode();
    await screen.findByText(/^Wait \d+ seconds/);

    advanceClock(MINUTE_MS);

    expect(await screen.findByText('You can ask for a new code now.')).toBeOnTheScreen();
  });

  it('lets the shopper sign in with the earlier code', async () => {
    const phone = await requestSecondCode();

    await pressButtons('I already have a code');
    await screen.findByText(/^Type the last code you received/);
    await fillFields({ '6-digit code': await readLatestCode(phone) });
    await pressButtons('Continue');

    expect(await screen.findByText('Welcome to Wislet')).toBeOnTheScreen();
  });

  it('says how long to wait for a password reset too', async () => {
    const { email } = await registerShopper();
    await fillEmailForm(email);
    await operator.post('/auth/password-reset/request', { email });

    await pressButtons('Forgot password?');

    expect(await screen.findByText(/^Wait \d+ seconds/)).toBeOnTheScreen();
  });

  it('says how long to wait when a resend is refused', async () => {
    await receivePhoneCode();
    advanceClock(MINUTE_MS);

    await pressButtons('Send a new code');

    expect(await screen.findByText(/^Wait \d+ seconds/)).toBeOnTheScreen();
  });
});

it('does not count a daily limit down in seconds', async () => {
  const data = { status: 429, code: 'code_limit_reached', retryAfterSeconds: 80_000 };
  interceptRequests('POST /auth/phone/request', () =>
    Promise.reject(Object.assign(new AxiosError(), { response: { status: 429, data } })),
  );
  await fillPhoneForm();

  await pressButtons('Send me a code', 'I already have a code');

  expect(await screen.findByText('Send a new code')).toBeOnTheScreen();
});

it.each([
  [4, 'That code is wrong or has expired.'],
  [5, 'This code no longer works. Ask for a new one.'],
])('after %i wrong codes says "%s"', async (attemptCount, message) => {
  const { phone, wrongCode } = await receivePhoneCode();
  for (let index = 1; index < attemptCount; index++) {
    await operator.post('/auth/phone/verify', { phone, code: wrongCode }, { validateStatus: null });
  }

  await fillFields({ '6-digit code': wrongCode });
  await pressButtons('Continue');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
