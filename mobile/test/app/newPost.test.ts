import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons, waitUntilTextIsGone } from '../support/actions';
import { createProduct, registerShopper } from '../support/api';
import { pressAndLoseResponse } from '../support/lostResponse';
import { renderApp } from '../support/renderApp';

describe('a new post', () => {
  async function openPostForm() {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    const { device } = await renderApp({ shopper, path: `products/${product.id}` });
    await pressButtons('Post about this product');
    return { shopper, device };
  }

  it('is published with a photo from a product', async () => {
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

  it('is stored once when it is retried after a lost response', async () => {
    const { shopper } = await openPostForm();
    await pressButtons('Add photo', 'Choose from gallery');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressAndLoseResponse('Publish', 'POST /posts');

    await pressButtons('Try again');

    await screen.findByText(/^No comments yet/);
    expect((await shopper.get(`/posts?authorId=${shopper.id}`)).items).toHaveLength(1);
  });

  it('lets the camera-denied notice be closed', async () => {
    const { device } = await openPostForm();
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressButtons('Add photo', 'Take a photo');
    await screen.findByText('Open Settings');

    await pressButtons('Close');

    await waitUntilTextIsGone('Open Settings');
  });
});
