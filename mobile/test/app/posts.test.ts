import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from 'wislet-client/time';
import { RemoteImage } from '../../src/components/ui/RemoteImage';
import { fillFields, openTab, pressButtons, submitField, waitUntilTextIsGone } from '../support/actions';
import { operator } from '../support/api';
import { advanceClock } from '../support/clock';
import { enlargePhoto } from '../support/photos';
import { createPost, findCounter, openPost } from '../support/posts';
import { renderApp } from '../support/renderApp';

const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');

function runPolls() {
  act(() => setIntervalSpy.mock.calls.forEach(([poll]) => poll()));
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
