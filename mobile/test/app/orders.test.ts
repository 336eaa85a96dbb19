import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { changeOrderStatus, createOrder, registerShopper } from '../support/api';
import { createFakeDevice, resumeApp } from '../support/device';
import { renderApp, waitForFirstPoll } from '../support/renderApp';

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

describe('Notifications', () => {
  async function renderAfterFirstPoll(shopper) {
    const app = await renderApp({ shopper, path: 'notifications' });
    await waitForFirstPoll();
    return app;
  }

  it('raises a local notification for the new item only', async () => {
    const { shopper, order } = await createOrder();
    const { device } = await renderAfterFirstPoll(shopper);
    await changeOrderStatus(order, 'confirmed');

    resumeApp();

    await waitFor(() =>
      expect(device.localNotifier.showNotification.mock.calls).toMatchObject([
        [{ title: { en: 'Order confirmed' } }],
      ]),
    );
  });

  it("opens an item's target", async () => {
    const { shopper, order } = await createOrder();
    await renderApp({ shopper, path: 'notifications' });

    await pressButtons('Order placed');

    expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  });

  it('marks the inbox as read', async () => {
    const { shopper } = await createOrder('confirmed');
    await renderApp({ shopper, path: 'notifications' });

    await pressButtons('Mark all as read');

    await waitFor(async () => expect((await shopper.get('/notifications/updates')).unreadCount).toBe(0));
  });

  it('opens the target of the notification that started the app', async () => {
    const { shopper, order } = await createOrder();
    const device = createFakeDevice(shopper.tokens);
    device.localNotifier.takeLaunchTarget.mockReturnValueOnce(`orders/${order.id}`);

    await renderApp({ device });

    expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  });

  it('opens the target of a notification tapped while the app runs', async () => {
    const { shopper, order } = await createOrder();
    const { device } = await renderApp({ shopper, path: 'profile' });

    act(() => device.localNotifier.onTap.mock.lastCall[0](`orders/${order.id}`));

    expect(await screen.findByText(`Order ${order.number}`)).toBeOnTheScreen();
  });

  it('saves the Offers toggle', async () => {
    const shopper = await registerShopper();
    await renderApp({ shopper, path: 'profile' });

    fireEvent(await screen.findByLabelText('Offers'), 'valueChange', false);

    await waitFor(async () => expect((await shopper.get('/me')).notificationSettings.offers).toBe(false));
  });
});
