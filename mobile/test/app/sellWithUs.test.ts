import { screen } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons } from '../support/actions';
import { operator, registerShopper } from '../support/api';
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
