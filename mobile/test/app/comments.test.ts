import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { fillFields, pressButtons, submitField } from '../support/actions';
import { pressAndLoseResponse } from '../support/lostResponse';
import { holdRequests } from '../support/network';
import { createPost, findCounter, openPost } from '../support/posts';
import { renderApp } from '../support/renderApp';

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
