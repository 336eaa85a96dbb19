import { screen, waitFor } from '@testing-library/react-native';
import { createProduct, registerShopper } from '../support/api';
import { renderApp } from '../support/renderApp';

describe('language', () => {
  it('lays Home out right-to-left with Arabic labels', async () => {
    await createProduct();

    await renderApp({ locale: 'ar' });

    expect(screen.root).toHaveStyle({ direction: 'rtl' });
    expect(await screen.findByText('اخترنا لك')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'أزياء' })).toBeOnTheScreen();
  });

  it('leaves the order of the Arabic category chips to the layout direction, first item first', async () => {
    await createProduct();
    await renderApp({ locale: 'ar' });
    await screen.findByText('أزياء');

    expect(screen.getAllByText(/^(الكل|أزياء)$/).map((text) => text.props.children)).toEqual([
      'الكل',
      'أزياء',
    ]);
  });

  it('falls back to English product text', async () => {
    const product = await createProduct({ title: { en: 'Untranslated lamp' } });

    await renderApp({ locale: 'ar', path: `products/${product.id}` });

    expect(await screen.findByText('Untranslated lamp')).toBeOnTheScreen();
  });

  it("saves the interface's language to the account", async () => {
    const shopper = await registerShopper();

    await renderApp({ shopper, locale: 'ar', path: 'profile' });

    await waitFor(async () => expect((await shopper.get('/me')).locale).toBe('ar'));
  });
});
