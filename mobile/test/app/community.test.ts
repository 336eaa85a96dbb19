import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons, submitField } from '../support/actions';
import { createOrder, createProduct, operator, registerShopper } from '../support/api';
import { pressAndLoseResponse } from '../support/lostResponse';
import { interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp } from '../support/renderApp';

const APPLICATION = {
  businessName: 'Test Workshop',
  category: 'home',
  governorate: 'north',
  phone: '03123456',
  description: 'Soap',
};

describe('Social', () => {
  async function openOtherShoppersPost() {
    const [author, reader, product] = await Promise.all([
      registerShopper('Test Author'),
      registerShopper(),
      createProduct(),
    ]);
    const post = await author.post('/posts', { productId: product.id, caption: 'Fits well' });
    await renderApp({ shopper: reader, path: `posts/${post.id}` });
    await screen.findByText('Fits well');
    return { author, reader, post };
  }

  it('publishes a post with a photo from a product', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ shopper, path: `products/${product.id}` });
    await pressButtons('Post about this product', 'Add photo', 'Choose from gallery');
    await screen.findByRole('button', { name: 'Remove photo' });

    await fillFields({ Caption: 'Arrived in a week' });
    await pressButtons('Publish');

    expect(await screen.findByText('Arrived in a week')).toBeOnTheScreen();
    expect((await shopper.get(`/posts?authorId=${shopper.id}`)).items).toMatchObject([
      { photoUrl: expect.stringContaining('/media/') },
    ]);
  });

  it('likes a post', async () => {
    const { reader, post } = await openOtherShoppersPost();

    await pressButtons('Like');

    expect(await screen.findByRole('button', { name: 'Unlike' })).toHaveAccessibilityValue({ text: '1' });
    await waitFor(async () => expect((await reader.get(`/posts/${post.id}`)).isLiked).toBe(true));
  });

  it('shows a new comment', async () => {
    await openOtherShoppersPost();

    await submitField('Add a comment', 'Which size?');

    expect(await screen.findByText('Which size?')).toBeOnTheScreen();
  });

  it('reports a post to the operators', async () => {
    await openOtherShoppersPost();

    await pressButtons('Post options', 'Report post', 'Spam or advertising');

    expect(await screen.findByText("Thanks. We'll review this post.")).toBeOnTheScreen();
  });

  it("blocks a post's author", async () => {
    const { author, reader } = await openOtherShoppersPost();

    await pressButtons('Post options', 'Block this shopper', 'Block');

    await waitFor(async () =>
      expect((await reader.get('/blocked-shoppers')).items).toMatchObject([{ id: author.id }]),
    );
  });

  it('unblocks a shopper from Profile', async () => {
    const [shopper, blockedShopper] = await Promise.all([registerShopper(), registerShopper()]);
    await shopper.put(`/shoppers/${blockedShopper.id}/block`);
    await renderApp({ shopper, path: 'profile' });

    await pressButtons('Blocked shoppers', 'Unblock');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});

describe('Sell With Us', () => {
  it('shows the status of a submitted application, and no form', async () => {
    const shopper = await registerShopper();
    await shopper.post('/seller-applications', APPLICATION);
    await renderApp({ shopper, path: 'profile' });

    await pressButtons('Sell With Us');

    expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Submit application|Apply again/ })).not.toBeOnTheScreen();
  });

  async function fillApplication() {
    const shopper = await registerShopper();
    await renderApp({ shopper, path: 'sell' });
    await fillFields({
      'Business name': 'Test Workshop',
      'Contact phone': '01 234 567',
      'What do you sell?': 'Soap',
    });
    await pickOption('Category', 'home');
    await pickOption('Governorate', 'north');
    return shopper;
  }

  it('submits an application', async () => {
    await fillApplication();

    await pressButtons('Submit application');

    expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
  });

  it('asks before it submits a phone with a likely typo', async () => {
    await fillApplication();
    await fillFields({ 'Contact phone': '71 222 33' });

    await pressButtons('Submit application');

    expect(await screen.findByText('Check this number')).toBeOnTheScreen();
  });

  it('submits one application when it is retried after a lost response', async () => {
    const shopper = await fillApplication();
    const restoreConnection = interceptRequests(
      'GET /seller-applications',
      () => new Promise(() => undefined),
    );
    await pressAndLoseResponse('Submit application', 'POST /seller-applications');
    restoreConnection();

    await pressButtons('Try again');

    expect(await screen.findByText('Application submitted')).toBeOnTheScreen();
    expect((await shopper.get('/seller-applications')).items).toHaveLength(1);
  });

  it('offers a retry when the categories fail to load', async () => {
    const restoreConnection = interceptRequests('GET /categories', rejectWithNetworkError);
    await renderApp({ shopper: await registerShopper(), path: 'sell' });
    await screen.findByText("That didn't load");

    restoreConnection();
    await pressButtons('Try again');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  async function openRejection(reapplyAt: string) {
    const shopper = await registerShopper();
    const { id } = await shopper.post('/seller-applications', APPLICATION);
    const application = await operator.post(`/operator/seller-applications/${id}/reject`, {
      reviewerNote: 'Incomplete',
    });
    interceptRequests('GET /seller-applications', async (sendRequest) => ({
      ...(await sendRequest()),
      data: { items: [{ ...application, reapplyAt }] },
    }));
    await renderApp({ shopper, path: 'sell' });
  }

  it('names a reapply day on which the form is offered at any hour', async () => {
    await openRejection('2099-01-31T13:00:00.000Z');

    expect(await screen.findByText('You can apply again from 1 Feb 2099.')).toBeOnTheScreen();
  });

  it('offers the form once reapplyAt has passed', async () => {
    await openRejection(new Date().toISOString());

    await pressButtons('Apply again');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  it("shows a rejected applicant the reviewer's note and the date to reapply", async () => {
    const shopper = await registerShopper();
    const { id } = await shopper.post('/seller-applications', APPLICATION);
    await operator.post(`/operator/seller-applications/${id}/reject`, {
      reviewerNote: 'Add product photos.',
    });

    await renderApp({ shopper, path: 'sell' });

    expect(await screen.findByText('Add product photos.')).toBeOnTheScreen();
    expect(screen.getByText(/^You can apply again from \d+ \w+ \d{4}/)).toBeOnTheScreen();
  });
});

describe('Support', () => {
  async function writeTicketAboutOrder() {
    const { shopper, order } = await createOrder();
    await renderApp({ shopper, path: `orders/${order.id}` });
    await pressButtons('Get help');
    await fillFields({ 'Your message': 'The box is damaged.' });
    return { shopper, order };
  }

  it('opens a ticket that refers to the order', async () => {
    const { shopper, order } = await writeTicketAboutOrder();

    await pressButtons('Send');

    await screen.findByText('The box is damaged.');
    expect((await shopper.get('/tickets')).items).toMatchObject([{ orderId: order.id }]);
  });

  it('keeps the photo and message after a failed upload, and sends them on retry', async () => {
    const { shopper } = await writeTicketAboutOrder();
    await pressButtons('Add photo', 'Choose from gallery');
    await screen.findByRole('button', { name: 'Remove photo' });
    const restoreConnection = interceptRequests('POST /media', rejectWithNetworkError);
    await pressButtons('Send');
    await screen.findByText(/We can't reach Wislet/);

    restoreConnection();
    await pressButtons('Try again');

    await screen.findByText('The box is damaged.');
    expect((await shopper.get('/tickets')).items).toMatchObject([
      { photos: [expect.stringContaining('/media/private/')] },
    ]);
  });

  it('reopens an answered ticket with a reply', async () => {
    const shopper = await registerShopper();
    const { id } = await shopper.post('/tickets', { message: 'A question' });
    await operator.post(`/operator/tickets/${id}/replies`, { text: 'An answer' });
    await renderApp({ shopper, path: `tickets/${id}` });
    await screen.findByText('Answered');

    await submitField('Write a reply', 'One more thing');

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });
});
