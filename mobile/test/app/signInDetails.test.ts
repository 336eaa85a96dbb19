import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../support/actions';
import {
  createUniquePhone,
  createUniqueWord,
  readLatestCode,
  registerShopper,
  TEST_PASSWORD,
} from '../support/api';
import { countRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

async function openSheet(rowName: string) {
  const shopper = await registerShopper();
  await renderApp({ shopper, path: 'profile' });
  await pressButtons('Sign-in details', rowName);
  return shopper;
}

async function confirmCode(recipient: string) {
  await pressButtons('Send me a code');
  await screen.findByLabelText('6-digit code');
  await fillFields({ '6-digit code': await readLatestCode(recipient) });
  await pressButtons('Confirm');
  await screen.findByText('Saved');
}

it('adds a phone to an email account', async () => {
  const shopper = await openSheet('Phone');
  const phone = createUniquePhone();
  await fillFields({ 'Mobile number': phone });

  await confirmCode(phone);

  expect((await shopper.get('/me')).phone).toBe(phone);
});

it('changes the email', async () => {
  const shopper = await openSheet('Email');
  const email = `${createUniqueWord()}@wislet.test`;
  await fillFields({ 'Email address': email });

  await confirmCode(email);

  expect((await shopper.get('/me')).email).toBe(email);
});

it('changes the password', async () => {
  await openSheet('Password');
  await fillFields({ 'Current password': TEST_PASSWORD, 'New password': 'another-password' });

  await pressButtons('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

it('sends a wrong current password once', async () => {
  await openSheet('Password');
  await fillFields({ 'Current password': 'wrong-password', 'New password': 'another-password' });

  await pressButtons('Save');

  await screen.findByText("That isn't your current password.");
  expect(countRequests('PUT /me/password')).toBe(1);
});

it('says why a name is refused', async () => {
  await renderApp({ shopper: await registerShopper(), path: 'profile' });
  await pressButtons('Edit name');
  await fillFields({ 'Your name': 'Wislet support' });

  await pressButtons('Save');

  expect(await screen.findByText(/mistaken for Wislet/)).toBeOnTheScreen();
});
