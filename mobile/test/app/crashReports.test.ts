import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import * as money from 'wislet-client/money';
import { createSentryCrashReporter } from '../../src/services/CrashReporter';
import { pressButtons } from '../support/actions';
import { addAddress, addToCart, createProduct, registerShopper } from '../support/api';
import { createFakeDevice } from '../support/device';
import { renderApp } from '../support/renderApp';

const mockSentEnvelopes = [];

// The real SDK builds each event; only its native layer and its transport are replaced.
jest.mock('@sentry/react-native', () => {
  // Importing the SDK starts a timer that close() does not stop, and that would outlive Jest's worker.
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const sdk = jest.requireActual('@sentry/react-native');
  setIntervalSpy.mockRestore();
  const transport = () => ({
    send: async (envelope) => ({ statusCode: mockSentEnvelopes.push(envelope) && 200 }),
    flush: async () => true,
  });
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({ ...options, enableNative: false, enableNativeNagger: false, transport }),
    ),
  };
});

afterAll(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('disables the native events, which beforeSend cannot filter', () => {
  jest.mocked(Sentry.init).mockImplementationOnce(() => undefined);

  createSentryCrashReporter('http://key@127.0.0.1/1');

  expect(jest.mocked(Sentry.init).mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
});

it('reports a crash during checkout without the token, phone, address or search text', async () => {
  const shopper = await registerShopper();
  const address = await addAddress(shopper);
  await addToCart(shopper, await createProduct());
  const personalValues = [shopper.tokens.accessToken, '3123456', address.street, 'searchmarker'];
  const crashReporter = createSentryCrashReporter('http://key@127.0.0.1/1');
  Sentry.addBreadcrumb({ message: personalValues.join() });
  Sentry.setExtra('request', personalValues);
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(money, 'calculateCashAmount').mockImplementation(() => {
    throw new RangeError(personalValues.join());
  });
  await renderApp({ device: { ...createFakeDevice(shopper.tokens), crashReporter }, path: 'cart' });

  await pressButtons('Go to checkout');

  expect(await screen.findByText('Your cart and orders are safe.')).toBeOnTheScreen();
  await waitFor(() => expect(JSON.stringify(mockSentEnvelopes)).toContain('RangeError'));
  expect(personalValues.filter((value) => JSON.stringify(mockSentEnvelopes).includes(value))).toEqual([]);
});
