import { screen } from '@testing-library/react-native';
import { fillFields, pressButtons, submitField } from '../support/actions';
import { createUniqueWord, registerShopper } from '../support/api';
import { loseNextResponse } from '../support/network';
import { renderApp } from '../support/renderApp';

it('sends one request from "No matches", with the search as its note, although the response is lost', async () => {
  const [shopper, note] = [await registerShopper(), createUniqueWord()];
  await renderApp({ shopper, path: 'search' });
  await submitField('Search products', note);
  await pressButtons('Request a product');
  await fillFields({ 'Link to the product': 'example.com/boots' });
  loseNextResponse('POST /product-requests');

  await pressButtons('Send request');

  await screen.findByText("We're looking for it");
  expect((await shopper.get('/product-requests')).items).toMatchObject([
    { link: 'https://example.com/boots', note },
  ]);
});

it.each([
  ['', 'Add a link or a photo'],
  ['red boots', "Paste the product's web address"],
])('says what is wrong with the link %j', async (link, expectedMessage) => {
  await renderApp({ shopper: await registerShopper(), path: 'requests' });
  await pressButtons('Request a product');
  await fillFields({ 'Link to the product': link });

  await pressButtons('Send request');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('tells a guest why to sign in', async () => {
  await renderApp({ path: 'search' });
  await submitField('Search products', createUniqueWord());

  await pressButtons('Request a product');

  expect(await screen.findByText('Sign in so that we can answer your request')).toBeOnTheScreen();
});
