import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { PickerField } from '../../src/components/ui/PickerField';
import { fillFields, pressButtons } from '../support/actions';
import {
  addToCart,
  changeOrderStatus,
  createOrder,
  createProduct,
  registerShopper,
  verifyPhone,
} from '../support/api';
import { pressAndLoseResponse } from '../support/lostResponse';
import { interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp } from '../support/renderApp';

describe('a new ticket', () => {
  async function createOldestOf22Orders() {
    const [{ shopper, order }, product] = await Promise.all([createOrder('confirmed'), createProduct()]);
    const [address] = (await shopper.get('/addresses')).items;
    await verifyPhone(shopper);
    for (let index = 0; index < 21; index++) {
      await addToCart(shopper, product);
      const headers = { 'Idempotency-Key': randomUUID() };
      const newerOrder = await shopper.post(
        '/orders',
        { addressId: address.id, expectedTotalUsd: 14 },
        { headers },
      );
      await changeOrderStatus(newerOrder, 'confirmed');
    }
    return { shopper, order, option: { value: order.id, label: expect.stringContaining(order.number) } };
  }

  it('shows the oldest of 22 orders as chosen after Get help', async () => {
    const { shopper, order, option } = await createOldestOf22Orders();
    await renderApp({ shopper, path: `orders/${order.id}` });

    await pressButtons('Get help');

    await screen.findByText('Add older orders to the list');
    const { options, value } = screen.UNSAFE_getByType(PickerField).props;
    expect(options.find((candidate) => candidate.value === value)).toEqual(option);
  });

  it('offers the oldest of 22 orders on request', async () => {
    const { shopper, option } = await createOldestOf22Orders();
    await renderApp({ shopper, path: 'tickets' });

    await pressButtons('New ticket', 'Add older orders to the list');

    await waitFor(() => expect(screen.UNSAFE_getByType(PickerField).props.options).toContainEqual(option));
  });

  it('is stored once when it is retried after a lost response', async () => {
    const shopper = await registerShopper();
    await renderApp({ shopper, path: 'tickets' });
    await pressButtons('New ticket');
    await fillFields({ 'Your message': 'It is torn' });
    await pressAndLoseResponse('Send', 'POST /tickets');

    await pressButtons('Try again');

    await screen.findByText("We'll notify you when we reply.");
    expect((await shopper.get('/tickets')).items).toHaveLength(1);
  });
});

describe('a ticket about an order', () => {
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
});
