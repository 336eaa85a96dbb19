import { screen, within } from '@testing-library/react-native';
import { FieldFrame } from '../../src/components/ui/TextField';
import { fillFields, pickOption, pressButtons, pressControl } from '../support/actions';
import { createUniqueWord, registerShopper, TEST_PASSWORD } from '../support/api';
import { createCart } from '../support/createCart';
import { interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp } from '../support/renderApp';

/** findByText fails if the message is shown twice. */
async function expectErrorUnderField(label: string, message: RegExp) {
  await screen.findByText(message);
  const field = screen.UNSAFE_getAllByType(FieldFrame).find(({ props }) => props.label === label);
  expect(within(field).getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/Something you entered/)).not.toBeOnTheScreen();
}

async function submitRegistration(fields: Record<string, string>) {
  await renderApp({ path: 'profile', isFirstLaunch: true });
  await pressControl('Email', 'radio');
  await pressButtons('Create account');
  await fillFields({
    'Your name': 'Email Shopper',
    'Email address': `${createUniqueWord()}@wislet.test`,
    Password: TEST_PASSWORD,
    ...fields,
  });
  await pressButtons('Create account');
}

function alterRequests(route: string, fields: object) {
  interceptRequests(route, (sendRequest, request) => {
    request.data = JSON.stringify({ ...JSON.parse(request.data), ...fields });
    return sendRequest();
  });
}

async function submitAlteredTicket(fields: object) {
  alterRequests('POST /tickets', fields);
  await renderApp({ shopper: await registerShopper(), path: 'tickets' });
  await pressButtons('New ticket');
  await fillFields({ 'Your message': 'It is torn' });
  await pressButtons('Send');
}

describe('a field that the server refuses', () => {
  it('shows the error', async () => {
    await submitRegistration({ 'Your name': 'Test\0Shopper' });

    await expectErrorUnderField('Your name', /^Write your name in letters/);
  });

  it('can be corrected and sent', async () => {
    await submitRegistration({ 'Your name': 'Test\0Shopper' });
    await screen.findByText('Write your name in letters');

    await fillFields({ 'Your name': 'Corrected Name' });
    await pressButtons('Create account');

    expect(await screen.findByText('Corrected Name')).toBeOnTheScreen();
  });

  it('shows that an email is taken', async () => {
    await submitRegistration({ 'Email address': (await registerShopper()).email });

    await expectErrorUnderField('Email address', /^That email already has an account/);
  });

  it('shows that a photo is unusable', async () => {
    await submitAlteredTicket({ photos: ['deleted'] });

    await expectErrorUnderField('Photos (up to 3)', /^We couldn't use that photo/);
  });

  it('is marked in an address', async () => {
    await (await createCart({ governorate: null })).openCart();
    await pressButtons('Go to checkout', 'Add an address');
    await pickOption('Governorate', 'beirut');
    await fillFields({
      'Phone number': '03 123 456',
      'City or village': 'Hamra',
      Street: 'A\0B',
      Building: '1',
    });

    await pressButtons('Save address');

    await expectErrorUnderField('Street', /^This isn't right/);
  });

  it('is marked in a body profile', async () => {
    alterRequests('PUT /body-profile', { heightCm: 500 });
    await renderApp({ shopper: await registerShopper(), path: 'profile' });
    await pressButtons(/^Body profile/);
    await fillFields({ Height: '175', Weight: '70' });

    await pressButtons('Save');

    await expectErrorUnderField('Height', /^This isn't right/);
  });

  it('is marked in a collection', async () => {
    await renderApp({ shopper: await registerShopper(), path: 'wishlist' });
    await pressButtons('New collection');
    await fillFields({ 'Collection name': 'A\0B' });

    await pressButtons('Create');

    await expectErrorUnderField('Collection name', /^This isn't right/);
  });

  it('gets the general error if the form does not show it', async () => {
    await submitAlteredTicket({ photos: 'not a list' });

    expect(await screen.findByText(/^Something you entered/)).toBeOnTheScreen();
  });
});

describe('Arabic-Indic digits', () => {
  it('get an error in an email', async () => {
    await submitRegistration({ 'Email address': 'layla٩٠@example.com' });

    await expectErrorUnderField('Email address', /^Use only English letters/);
  });

  it('keep the order of their groups in a phone number', async () => {
    await renderApp({ isFirstLaunch: true });

    await fillFields({ 'Mobile number': '٠٣ ١٢٣ ٤٥٦' });

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('03 123 456');
  });

  it('keep their order in a code', async () => {
    interceptRequests('POST /auth/phone/request', rejectWithNetworkError);
    await renderApp({ isFirstLaunch: true });
    await fillFields({ 'Mobile number': '03 123 456' });
    await pressButtons('Send me a code', 'I already have a code');

    await fillFields({ '6-digit code': '١٢٣٤٥٦' });

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });
});
