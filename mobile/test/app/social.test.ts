import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';
import { MINUTE_MS } from 'wislet-client/time';
import { RemoteImage } from '../../src/components/ui/RemoteImage';
import { fillFields, openTab, pressButtons, submitField, waitUntilTextIsGone } from '../support/actions';
import { createProduct, createUniqueWord, operator, registerShopper, type TestShopper } from '../support/api';
import { advanceClock } from '../support/clock';
import { pressAndLoseResponse } from '../support/lostResponse';
import { holdRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { enlargePhoto, uploadPhoto } from '../support/photos';
import { renderApp } from '../support/renderApp';

const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');

function runPolls() {
  act(() => setIntervalSpy.mock.calls.forEach(([poll]) => poll()));
}

async function createPost({ caption = createUniqueWord(), hasPhoto = false } = {}) {
  const [author, reader, product] = await Promise.all([
    registerShopper('Test Author'),
    registerShopper('Test Reader'),
    createProduct(),
  ]);
  const photoUrl = hasPhoto ? await uploadPhoto(author, 'post') : null;
  const post = await author.post('/posts', { productId: product.id, caption, photoUrl });
  return { author, reader, post, path: `posts/${post.id}` };
}

async function openPost(role: 'author' | 'reader', options = {}) {
  const fixture = await createPost(options);
  await renderApp({ shopper: fixture[role], path: fixture.path });
  await screen.findByText(/^No comments yet/);
  return fixture;
}

function findCounter(name: string, count: number) {
  return screen.findByRole('button', { name, value: { text: String(count) } });
}

describe('a list of posts', () => {
  it('counts a like and a comment when their notification arrives', async () => {
    const { author, reader, post, path } = await createPost();
    const { pushGateway } = await renderApp({ shopper: author, path: `shoppers/${author.id}` });
    await screen.findByText(post.caption);
    await reader.put(`/${path}/like`);
    await reader.post(`/${path}/comments`, { text: 'Which size?' });

    act(() => pushGateway.emitTestMessage({ kind: 'social', target: path }));

    expect(await findCounter('Like', 1)).toBeOnTheScreen();
    expect(await findCounter('Comments', 1)).toBeOnTheScreen();
  });

  it('drops the post of a shopper who blocked the reader, on return to Social', async () => {
    const { author, reader, post } = await createPost();
    await reader.put(`/shoppers/${author.id}/follow`);
    await renderApp({ shopper: reader, path: 'social' });
    fireEvent.press(await screen.findByText('Following'));
    await screen.findByText(post.caption);
    await openTab('Profile');
    await author.put(`/shoppers/${reader.id}/block`);
    advanceClock(MINUTE_MS);

    await openTab('Social');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('counts a comment that was added on the post', async () => {
    const { author, reader } = await createPost();
    await renderApp({ shopper: reader, path: `shoppers/${author.id}` });
    await pressButtons('Comments');
    await submitField('Add a comment', 'Which size?');
    await findCounter('Comments', 1);

    await pressButtons('Back');

    await screen.findByText('Followers');
    expect(await findCounter('Comments', 1)).toBeOnTheScreen();
  });

  it("of one's own opens from Profile", async () => {
    const { author, post } = await createPost();
    await renderApp({ shopper: author, path: 'profile' });

    await pressButtons('My posts');

    expect(await screen.findByText(post.caption)).toBeOnTheScreen();
  });
});

describe('an open post', () => {
  it("shows another shopper's comment at the next poll", async () => {
    const { author, path } = await openPost('reader');
    await author.post(`/${path}/comments`, { text: 'It runs small' });

    runPolls();

    expect(await screen.findByText('It runs small')).toBeOnTheScreen();
  });

  it('is gone at the next poll after its author blocks the reader', async () => {
    const { author, reader } = await openPost('reader');
    await author.put(`/shoppers/${reader.id}/block`);

    runPolls();

    expect(await screen.findByText('Not here any more')).toBeOnTheScreen();
  });

  it('collapses a caption of 480 line breaks', async () => {
    await openPost('reader', { caption: `First${'\n'.repeat(480)}Last` });

    expect(screen.getByText('First\n\nLast', { normalizer: String })).toBeOnTheScreen();
  });

  it.each([
    [768, 1024],
    [1024, 768],
  ])('shows a photo of %i by %i whole', async (width, height) => {
    jest.spyOn(Image, 'loadAsync').mockResolvedValueOnce({ width, height, release: jest.fn() });
    await openPost('reader', { hasPhoto: true });

    const photo = within(screen.getByRole('button', { name: 'Enlarge photo' }));

    await waitFor(() =>
      expect(StyleSheet.flatten(photo.UNSAFE_getByType(RemoteImage).props.style).aspectRatio).toBe(
        width / height,
      ),
    );
    expect(photo.UNSAFE_getByType(Image).props.contentFit).toBe('contain');
  });

  it('enlarges its photo on a tap', async () => {
    const { post } = await openPost('reader', { hasPhoto: true });

    expect((await enlargePhoto()).source.uri).toContain(post.photoUrl);
  });

  it('says that a report was already reviewed', async () => {
    const { reader, path } = await openPost('reader');
    await reader.post(`/${path}/reports`, { reason: 'Spam' });
    await operator.post(`/operator/${path}/restore`);

    await pressButtons('Post options', 'Report post', 'Spam or advertising');

    expect(await screen.findByText(/already reviewed this/)).toBeOnTheScreen();
  });

  it('is deleted without a question about the comment draft', async () => {
    await openPost('author');
    await fillFields({ 'Add a comment': 'A draft' });

    await pressButtons('Delete post', 'Delete');

    await waitUntilTextIsGone('Post');
    expect(screen.queryByText('Keep editing')).not.toBeOnTheScreen();
  });
});

describe('a comment', () => {
  it('keeps the text that was typed while it was being sent', async () => {
    const { path } = await openPost('reader');
    const releaseRequests = holdRequests(`POST /${path}/comments`);
    await submitField('Add a comment', 'Which size?');

    await fillFields({ 'Add a comment': 'Which size? And which' });
    releaseRequests();

    expect(await screen.findByDisplayValue('And which')).toBeOnTheScreen();
  });

  it('scrolls into view', async () => {
    await openPost('reader');
    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();

    await submitField('Add a comment', 'Which size?');

    await waitFor(() => expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled());
  });

  it('shows although a full page of comments precedes it', async () => {
    const { author, reader, path } = await createPost();
    await Promise.all(
      Array.from({ length: 50 }, (_, index) => author.post(`/${path}/comments`, { text: `Note ${index}` })),
    );
    await renderApp({ shopper: reader, path });

    await submitField('Add a comment', 'Which size?');

    expect(await screen.findByText('Which size?')).toBeOnTheScreen();
  });

  it('is stored and counted once when it is retried after a lost response', async () => {
    const { reader, path } = await openPost('reader');
    await fillFields({ 'Add a comment': 'Which size?' });
    await pressAndLoseResponse('Send', `POST /${path}/comments`);

    await pressButtons('Send');

    await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''));
    expect(await findCounter('Comments', 1)).toBeOnTheScreen();
    expect((await reader.get(`/${path}/comments`)).items).toHaveLength(1);
  });
});

describe('a new post', () => {
  async function openPostForm() {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    const { device } = await renderApp({ shopper, path: `products/${product.id}` });
    await pressButtons('Post about this product');
    return { shopper, device };
  }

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

it('returns a failed question to Ask AI, before the text typed since', async () => {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
  let failRequest: () => void;
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  interceptRequests(`POST /products/${product.id}/ask`, () => failure.then(rejectWithNetworkError));
  await renderApp({ shopper, path: `products/${product.id}` });
  await pressButtons('Ask AI');
  await submitField('Ask about this product', 'Is it warm?');

  await fillFields({ 'Ask about this product': 'And soft' });
  failRequest();

  expect(await screen.findByDisplayValue('Is it warm? And soft')).toBeOnTheScreen();
});
