import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fillFields, pressButtons, submitField } from '../support/actions';
import { operator, registerShopper } from '../support/api';
import { createFakeDevice } from '../support/device';
import { pressAndLoseResponse } from '../support/lostResponse';
import { holdRequests } from '../support/network';
import { enlargePhoto, uploadPhoto } from '../support/photos';
import { renderApp, restartApp } from '../support/renderApp';

async function openTicket(answerCount = 0) {
  const shopper = await registerShopper();
  const photos = [await uploadPhoto(shopper, 'support')];
  const path = `tickets/${(await shopper.post('/tickets', { message: 'A question', photos })).id}`;
  for (let index = 0; index < answerCount; index++) {
    await operator.post(`/operator/${path}/replies`, { text: `Answer ${index}` });
  }
  const device = createFakeDevice(shopper.tokens);
  device.photoPicker.pickPhoto.mockImplementation(async () => ({
    status: 'picked',
    uri: `file:///${randomUUID()}.jpg`,
  }));
  await renderApp({ device, path });
  await screen.findByText('A question');
  return { shopper, device, path, photos };
}

async function attachPhotos(photoCount: number) {
  for (let count = 1; count <= photoCount; count++) {
    await pressButtons('Add photo', 'Choose from gallery');
    await waitFor(() => expect(screen.getAllByLabelText('Remove photo')).toHaveLength(count));
  }
}

function waitForEmptyComposer() {
  return waitFor(() => {
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
    expect(screen.queryAllByLabelText('Remove photo').length).toBe(0);
  });
}

it("enlarges a ticket's photo with the bearer token", async () => {
  const { shopper, photos } = await openTicket();

  expect(await enlargePhoto()).toMatchObject({
    source: {
      uri: expect.stringContaining(photos[0]),
      headers: { Authorization: `Bearer ${shopper.tokens.accessToken}` },
    },
    placeholder: undefined,
  });
});

it('loads the replies before the latest 100 on request', async () => {
  await openTicket(102);
  expect(screen.queryByText('Answer 1')).not.toBeOnTheScreen();

  await pressButtons('Show earlier messages');

  await screen.findByText('Answer 0');
  expect(screen.getAllByText(/^Answer \d+$/).map(({ props }) => props.children)).toEqual(
    Array.from({ length: 102 }, (_, index) => `Answer ${index}`),
  );
});

describe('a reply', () => {
  it('reopens an answered ticket', async () => {
    const shopper = await registerShopper();
    const { id } = await shopper.post('/tickets', { message: 'A question' });
    await operator.post(`/operator/tickets/${id}/replies`, { text: 'An answer' });
    await renderApp({ shopper, path: `tickets/${id}` });
    await screen.findByText('Answered');

    await submitField('Write a reply', 'One more thing');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  it('is typed in a box of several lines', async () => {
    await openTicket();

    expect(screen.getByLabelText('Write a reply').props).toMatchObject({
      multiline: true,
      submitBehavior: 'newline',
    });
  });

  it('takes up to 3 private photos, without text', async () => {
    const { shopper, path } = await openTicket();
    await attachPhotos(3);
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();

    await pressButtons('Send');

    await waitForEmptyComposer();
    expect((await shopper.get(`/${path}`)).replies).toMatchObject([
      { photos: Array(3).fill(expect.stringContaining('/media/private/')) },
    ]);
  });

  it('gets its photo back after Android destroys the app', async () => {
    const { device } = await openTicket();
    await attachPhotos(1);
    device.photoPicker.recoverPendingPhoto.mockResolvedValue({ status: 'picked', uri: 'file:///photo.jpg' });

    await restartApp(device);

    expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
    expect(screen.getByText('A question')).toBeOnTheScreen();
  });

  it('keeps the text that was typed while it was being sent', async () => {
    const { path } = await openTicket();
    const releaseRequests = holdRequests(`POST /${path}/replies`);
    await fillFields({ 'Write a reply': 'The sleeve.' });
    await pressButtons('Send');

    await fillFields({ 'Write a reply': 'The sleeve. Also the' });
    releaseRequests();

    expect(await screen.findByDisplayValue('Also the')).toBeOnTheScreen();
  });

  it('is stored once when it is retried after a lost response', async () => {
    const { shopper, path } = await openTicket();
    await fillFields({ 'Write a reply': 'The sleeve' });
    await attachPhotos(1);
    await pressAndLoseResponse('Send', `POST /${path}/replies`);

    await pressButtons('Send');

    await waitForEmptyComposer();
    expect((await shopper.get(`/${path}`)).replyCount).toBe(1);
  });

  it('to a ticket that was just closed can start a new ticket', async () => {
    const { shopper, path } = await openTicket();
    await fillFields({ 'Write a reply': 'The sleeve' });
    await attachPhotos(1);
    await operator.post(`/operator/${path}/close`);
    await pressButtons('Send');
    await screen.findByText('This ticket is closed.');

    await pressButtons('Continue in a new ticket', 'Send');

    await screen.findByText('The sleeve');
    expect((await shopper.get('/tickets')).items[0]).toMatchObject({
      message: 'The sleeve',
      photos: [expect.any(String)],
    });
  });

  it('to a full ticket is refused, and keeps its text', async () => {
    await openTicket(200);
    await fillFields({ 'Write a reply': 'The sleeve' });

    await pressButtons('Send');

    expect(await screen.findByText(/^This conversation is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('The sleeve');
  });
});
