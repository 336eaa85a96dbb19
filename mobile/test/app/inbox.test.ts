import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { changeOrderStatus, createOrder, registerShopper, type TestShopper } from '../support/api';
import { createFakeDevice, resumeApp } from '../support/device';
import { createPost } from '../support/posts';
import { renderApp, waitForFirstPoll } from '../support/renderApp';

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

describe('a social notification', () => {
  async function openInboxAfterLike(shopper: TestShopper) {
    const { author, path } = await createPost();
    await shopper.put(`/${path}/like`);
    await shopper.put(`/shoppers/${author.id}/follow`);
    await renderApp({ shopper: author, path: 'notifications' });
  }

  it('reads left to right in English when it starts with an Arabic name', async () => {
    await openInboxAfterLike(await registerShopper('متسوّقة'));

    expect(await screen.findByText('\u200e\u2068متسوّقة\u2069 liked your post.')).toBeOnTheScreen();
  });

  it('leaves the inbox when its shopper is blocked', async () => {
    await openInboxAfterLike(await registerShopper());

    await pressButtons('New follower', 'Profile options', 'Block this shopper', 'Block');

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });
});
