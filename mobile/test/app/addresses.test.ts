import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons, pressControl } from '../support/actions';
import { addAddress } from '../support/api';
import { createCart } from '../support/createCart';
import { loseWriteResponses } from '../support/lostResponse';
import { countRequests } from '../support/network';

async function fillNewAddress({ phone = '03 123 456', governorate = 'beirut' } = {}) {
  const { shopper, openCart } = await createCart({ governorate: null });
  await openCart();
  await pressButtons('Go to checkout', 'Add an address');
  await pickOption('Governorate', governorate);
  await fillFields({
    'Phone number': phone,
    'City or village': 'Hamra',
    Street: 'Bliss',
    Building: 'Corner',
  });
  return shopper;
}

describe('an address in checkout', () => {
  it('stays chosen after a visit to the cart', async () => {
    const { shopper, openCart } = await createCart();
    await addAddress(shopper, 'north');
    await openCart();
    await pressButtons('Go to checkout', 'Change');
    await pressControl('Test City · North', 'radio');

    await pressButtons('Back', 'Go to checkout');

    expect(await screen.findByText('Test City · North')).toBeOnTheScreen();
  });

  it('can be corrected', async () => {
    const { shopper, openCart } = await createCart();
    await openCart();
    await pressButtons('Go to checkout', 'Change', 'Edit the selected address');

    await fillFields({ Street: 'Azmi Street' });
    await pressButtons('Save address', /^Place order/);

    await screen.findByText('Order placed');
    expect((await shopper.get('/orders')).items).toMatchObject([
      { addressSnapshot: { street: 'Azmi Street' } },
    ]);
  });
});

describe('the address form', () => {
  it('warns about a governorate without delivery', async () => {
    await fillNewAddress({ governorate: 'akkar' });

    expect(await screen.findByText(/We don't deliver to this governorate/)).toBeOnTheScreen();
  });

  it.each(['71 222 33', '03 123 4567'])('asks before it saves the phone %s', async (phone) => {
    await fillNewAddress({ phone });

    await pressButtons('Save address');

    expect(await screen.findByText('Check this number')).toBeOnTheScreen();
    expect(countRequests('POST /addresses')).toBe(0);
  });

  it('saves an unusual phone once it is confirmed', async () => {
    const shopper = await fillNewAddress({ phone: '71 222 33' });

    await pressButtons('Save address', 'Use it anyway');

    await screen.findByText(/^Place order/);
    expect((await shopper.get('/addresses')).items).toMatchObject([{ phone: '+9617122233' }]);
  });

  it('corrects the saved address when it is edited after a lost response', async () => {
    const shopper = await fillNewAddress();
    loseWriteResponses('POST /addresses');
    await pressButtons('Save address');
    await screen.findByText(/We can't reach Wislet/);

    fireEvent.changeText(screen.getByLabelText(/^Floor/), '4');
    await pressButtons('Try again');

    await screen.findByText(/^Place order/);
    expect((await shopper.get('/addresses')).items).toMatchObject([{ floor: '4', isDefault: true }]);
  });

  it('saves one address when it is retried after a lost response', async () => {
    const shopper = await fillNewAddress();
    loseWriteResponses('POST /addresses');

    await pressButtons('Save address', 'Try again');

    await screen.findByText(/^Place order/);
    expect((await shopper.get('/addresses')).items).toHaveLength(1);
  });
});
