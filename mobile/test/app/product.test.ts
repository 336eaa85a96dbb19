import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButtons } from '../support/actions';
import { API_URL, createProduct } from '../support/api';
import { createShirt, openProduct } from '../support/products';

describe('Product detail', () => {
  it('asks for a size before adding to the cart', async () => {
    const { shopper } = await openProduct(await createShirt());

    await pressButtons('Add to cart');

    expect(await screen.findByText('Choose your size first')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toEqual([]);
  });

  it('announces the missing size to a screen reader', async () => {
    await openProduct(await createShirt());

    await pressButtons('Add to cart');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose your size first');
  });

  it('disables Add for a variant with no stock', async () => {
    await openProduct(await createShirt({ mediumStock: 0 }));

    await pressButtons('M');

    expect(screen.getByRole('button', { name: 'Out of stock' })).toBeDisabled();
  });

  it('quotes delivery to Beirut when the shopper has no address', async () => {
    await openProduct(await createProduct());

    expect(await screen.findByText('To Beirut for $4.00')).toBeOnTheScreen();
  });

  it("shares a link to the product's page", async () => {
    const product = await createProduct();
    const { device } = await openProduct(product);

    await pressButtons('Share');

    expect(device.sharer.shareText).toHaveBeenCalledWith(
      `Linen shirt\n${API_URL}/share/products/${product.id}`,
    );
  });
});
