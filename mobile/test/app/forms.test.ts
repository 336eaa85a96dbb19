import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { fillFields, pressButtons, pressButtonTwice } from '../support/actions';
import { registerShopper } from '../support/api';
import { tapNotification } from '../support/device';
import { countRequests, holdRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function fillTicketForm() {
  const app = await renderApp({ shopper: await registerShopper(), path: 'tickets' });
  await pressButtons('New ticket');
  await fillFields({ 'Your message': 'Where is my parcel?' });
  return app;
}

describe('a form', () => {
  it('is sent once for a double tap', async () => {
    await fillTicketForm();

    await pressButtonTwice('Send');

    await screen.findByText("We'll notify you when we reply.");
    expect(countRequests('POST /tickets')).toBe(1);
  });

  it('replaces itself, not the screen that a notification opened while it was being sent', async () => {
    const releaseRequests = holdRequests('POST /tickets');
    const { device } = await fillTicketForm();
    await pressButtons('Send');
    tapNotification(device, 'cart');
    await screen.findByText('Your cart is empty');

    releaseRequests();

    await screen.findByText("We'll notify you when we reply.", { includeHiddenElements: true });
    expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
  });

  it('asks before it drops a photo that was recovered after Android destroyed the app', async () => {
    const { device } = await fillTicketForm();
    device.photoPicker.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await pressButtons('Add photo', 'Take a photo');
    await waitFor(() => expect(device.photoPicker.pickPhoto).toHaveBeenCalled());
    device.photoPicker.recoverPendingPhoto.mockResolvedValue({ status: 'picked', uri: 'file:///photo.jpg' });
    await restartApp(device);
    await screen.findByLabelText('Remove photo');

    await pressButtons('Back');

    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });

  it('announces a failed submit to a screen reader', async () => {
    interceptRequests('POST /tickets', rejectWithNetworkError);
    await fillTicketForm();

    await pressButtons('Send');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/We can't reach Wislet/),
      ),
    );
  });
});

// Android's picker dialog is native, so it leaves no trace in the rendered tree.
if (Platform.OS === 'ios') {
  describe('a form on iOS', () => {
    it('opens the picker whose choice is missing', async () => {
      await renderApp({ shopper: await registerShopper(), path: 'sell' });
      await fillFields({ 'Business name': 'Soap Works' });

      await pressButtons('Submit application');

      expect(await screen.findByTestId('sheet')).toHaveTextContent(/Category/);
    });
  });
}
