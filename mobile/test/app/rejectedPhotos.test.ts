import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../support/actions';
import { registerShopper, TEST_PHOTO } from '../support/api';
import { renderApp } from '../support/renderApp';

const NOT_AN_IMAGE = Buffer.from('not an image');

/** Sends a ticket with a usable photo, and a second photo that holds secondContent. */
async function sendTicketWithPhotos(secondContent: Buffer) {
  const shopper = await registerShopper();
  const { photoPicker } = (await renderApp({ shopper, path: 'tickets' })).device;
  await pressButtons('New ticket');
  await fillFields({ 'Your message': 'It is torn' });
  for (const [index, content] of [TEST_PHOTO, secondContent].entries()) {
    photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'picked', uri: `file:///${index}.png` });
    photoPicker.createFormPart.mockResolvedValueOnce(
      Object.assign(new Blob([content], { type: 'image/png' }), { name: 'photo.png' }),
    );
    await pressButtons('Add photo', 'Choose from gallery');
    await waitFor(() => expect(screen.getAllByLabelText('Remove photo')).toHaveLength(index + 1));
  }
  await pressButtons('Send');
  return shopper;
}

it('marks only the unusable photo', async () => {
  await sendTicketWithPhotos(NOT_AN_IMAGE);
  await screen.findByLabelText("This photo can't be sent");

  // pressButtons presses the last match, which belongs to the second photo.
  await pressButtons('Remove photo');

  expect(screen.queryByLabelText("This photo can't be sent")).not.toBeOnTheScreen();
});

it('sends the ticket once the unusable photo is removed', async () => {
  const shopper = await sendTicketWithPhotos(NOT_AN_IMAGE);
  await screen.findByText(/^We couldn't use that photo/);

  await pressButtons('Remove photo', 'Send');

  await screen.findByText("We'll notify you when we reply.");
  expect((await shopper.get('/tickets')).items).toMatchObject([{ photos: [expect.any(String)] }]);
});

it('names the photo in a 413', async () => {
  await sendTicketWithPhotos(Buffer.alloc(10 * 1024 * 1024 + 1));

  expect(await screen.findByText(/^That photo is too large/)).toBeOnTheScreen();
});
