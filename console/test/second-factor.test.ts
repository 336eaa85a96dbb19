import { TOTP } from 'otpauth';
import { it } from 'vitest';
import { guest, readLatestCode } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';

const CODE_LABEL = 'Code from your authenticator app';

async function setUpSecondFactor() {
  const { data: credentials } = await guest.post('/dev/operators');
  const page = await openConsole('/', credentials);
  const totp = new TOTP({ secret: (await page.locator('code').innerText()).replaceAll(' ', '') });
  await page.getByLabel(CODE_LABEL).fill(totp.generate());
  await clickButton(page, 'Turn it on');
  await waitForText(page, 'Two-step sign-in is on.');
  // The current code is used up.
  const generateNextCode = () => totp.generate({ timestamp: Date.now() + 30_000 });
  return { page, credentials, generateNextCode };
}

it('opens the console to a new operator once a second factor is set up', async () => {
  const { page } = await setUpSecondFactor();

  await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
});

it('asks for the code at the next sign-in', async () => {
  const { credentials, generateNextCode } = await setUpSecondFactor();
  const page = await openConsole('/shoppers', credentials);

  await page.getByLabel(CODE_LABEL).fill(generateNextCode());
  await clickButton(page, 'Sign in');

  await page.getByRole('heading', { name: 'Shoppers' }).waitFor();
});

it('resets a forgotten password with both codes', async () => {
  const { credentials, generateNextCode } = await setUpSecondFactor();
  const page = await openConsole('/', { ...credentials, password: 'forgotten' });
  await clickButton(page, 'Forgot password?');
  await page.getByLabel('Email').fill(credentials.email);
  await clickButton(page, 'Email me a code');
  await page.getByRole('textbox', { name: 'New password' }).fill('another-password');
  await page.getByLabel('Code from the email').fill(await readLatestCode(credentials.email));
  await clickButton(page, 'Save and sign in');

  await page.getByLabel(CODE_LABEL).fill(generateNextCode());
  await clickButton(page, 'Save and sign in');

  await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
});
