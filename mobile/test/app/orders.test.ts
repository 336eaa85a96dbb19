import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { createOrder } from '../support/api';
import { renderApp } from '../support/renderApp';

describe('Orders', () => {
  it('cancels a placed order, with a timeline entry and a notification', async () => {
    const { shopper, order } = await createOrder();
    await renderApp({ shopper, path: `orders/${order.id}` });

    await pressButtons('Cancel order', 'Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect((await shopper.get(`/orders/${order.id}`)).status).toBe('cancelled');
    await pressButtons('Back', 'Notifications');
    expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  });

  it('offers no Cancel while the order is in transit', async () => {
    const { shopper, order } = await createOrder('confirmed', 'purchased_from_supplier', 'in_transit');

    await renderApp({ shopper, path: `orders/${order.id}` });

    await screen.findByRole('button', { name: 'Invoice' });
    expect(screen.queryByRole('button', { name: 'Cancel order' })).not.toBeOnTheScreen();
  });

  it('lists an order with its status chip', async () => {
    const { shopper, order } = await createOrder('confirmed');

    await renderApp({ shopper, path: 'orders' });

    expect(await screen.findByRole('button', { name: `Order ${order.number}` })).toHaveTextContent(
      /Confirmed/,
    );
  });

  it("opens the order on its way from Home's hero card", async () => {
    const { shopper, order } = await createOrder('confirmed');
    await renderApp({ shopper });

    await pressButtons('Your order is confirmed');

    expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  });

  it('shares the invoice as a PDF', async () => {
    const { shopper, order } = await createOrder();
    const { device } = await renderApp({ shopper, path: `orders/${order.id}` });

    await pressButtons('Invoice', 'Share PDF');

    await waitFor(() => expect(device.sharer.sharePdf).toHaveBeenCalled());
    const [{ fileName, content }] = device.sharer.sharePdf.mock.lastCall;
    expect([fileName, Buffer.from(content).toString('latin1', 0, 5)]).toEqual([
      `${order.invoice.number}.pdf`,
      '%PDF-',
    ]);
  });
});
