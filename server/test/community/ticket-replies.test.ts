import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { insertTicketReply } from '#api/community/tickets/ticket-replies.repository.js';
import { DAY_MS, getTimestamp } from '#clock.js';
import { uploadTestImage } from '../support/images.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

/** The text of each stored reply is its index. */
async function createTicket(replyCount = 0) {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const { body: ticket } = await shopper.post('/tickets').send({ message: 'It is torn' }).expect(200);
  const { database, clock } = server.context;
  const texts = Array.from({ length: replyCount }, (_, index) => String(index));
  database.runTransaction(() => {
    for (const text of texts) {
      insertTicketReply(database, ticket.id, { from: 'shopper', text, photos: [], at: getTimestamp(clock) });
    }
  });
  return { server, shopper, operator: createOperator(server), ticketPath: `/tickets/${ticket.id}`, texts };
}

async function createPhotoReply() {
  const fixture = await createTicket();
  const { shopper, ticketPath } = fixture;
  const photos = await Promise.all([1, 2, 3].map(() => uploadTestImage(shopper, 'support')));
  await shopper.post(`${ticketPath}/replies`).send({ text: '', photos }).expect(200);
  return { ...fixture, photos };
}

function listTexts(replies: { text: string }[]) {
  return replies.map(({ text }) => text);
}

describe('photos in a reply', () => {
  it('reach the operator in order', async () => {
    const { operator, ticketPath, photos } = await createPhotoReply();

    expect((await operator.get(`/operator${ticketPath}`)).body.replies).toMatchObject([{ text: '', photos }]);
  });

  it('are private', async () => {
    const { server, photos } = await createPhotoReply();

    await createShopper(server).get(photos[0]).expect(404);
  });

  it('outlive the clean-up of unused uploads', async () => {
    const { server, photos } = await createPhotoReply();

    server.clock.advanceTime(2 * DAY_MS);
    await server.runDueJobs();

    await createOperator(server).get(photos[0]).expect(200);
  });

  it('are erased with the account', async () => {
    const { server, shopper } = await createPhotoReply();

    await shopper.delete('/me').expect(204);
    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();

    const fileNames = readdirSync(server.context.dataDirectory, { recursive: true, encoding: 'utf8' });
    expect(fileNames.filter((fileName) => fileName.endsWith('.webp'))).toEqual([]);
  });

  it('number at most 3', async () => {
    const { shopper, ticketPath, photos } = await createPhotoReply();

    await shopper
      .post(`${ticketPath}/replies`)
      .send({ text: '', photos: [...photos, photos[0]] })
      .expect(400);
  });

  it("cannot be another shopper's", async () => {
    const { server, shopper, ticketPath } = await createTicket();
    const photos = [await uploadTestImage(createShopper(server), 'support')];

    const { body } = await shopper.post(`${ticketPath}/replies`).send({ text: 'Here', photos });

    expect(body.errors).toMatchObject([{ path: 'photos.0' }]);
  });

  it('are required if the text is blank', async () => {
    const { shopper, ticketPath } = await createTicket();

    const { body } = await shopper.post(`${ticketPath}/replies`).send({ text: ' ' });

    expect(body.errors).toMatchObject([{ path: 'text' }]);
  });
});

describe('the reply limit', () => {
  it("accepts a shopper's 200th reply and refuses the next", async () => {
    const { shopper, ticketPath } = await createTicket(199);
    await shopper.post(`${ticketPath}/replies`).send({ text: 'Hello' }).expect(200);

    const { body } = await shopper.post(`${ticketPath}/replies`).send({ text: 'Hello' }).expect(429);

    expect(body.code).toBe('reply_limit_reached');
  });

  it('lets an operator answer and close a ticket that exceeds it', async () => {
    const { operator, ticketPath } = await createTicket(1100);

    await operator.post(`/operator${ticketPath}/replies`).send({ text: 'Sorry' }).expect(200);
    const { body } = await operator.post(`/operator${ticketPath}/close`);

    expect(body).toMatchObject({ status: 'closed', replyCount: 1101 });
  });
});

describe.each([
  ['shopper', ''],
  ['operator', '/operator'],
] as const)('a ticket with 1,100 replies, read by its %s', (role, prefix) => {
  it('carries its latest 3 in a list', async () => {
    const fixture = await createTicket(1100);

    const [ticket] = (await fixture[role].get(`${prefix}/tickets`)).body.items;

    expect(ticket.replyCount).toBe(1100);
    expect(listTexts(ticket.replies)).toEqual(['1097', '1098', '1099']);
  });

  it('carries its latest 100 by itself', async () => {
    const { ticketPath, texts, ...users } = await createTicket(1100);

    const { body } = await users[role].get(`${prefix}${ticketPath}`);

    expect(listTexts(body.replies)).toEqual(texts.slice(-100));
  });

  it('pages through every earlier reply once', async () => {
    const { ticketPath, texts, ...users } = await createTicket(1100);
    const { replies, earlierRepliesCursor } = (await users[role].get(`${prefix}${ticketPath}`)).body;

    let cursor = earlierRepliesCursor;
    while (cursor !== null) {
      const { body } = await users[role].get(`${prefix}${ticketPath}/replies`).query({ cursor, limit: 100 });
      replies.unshift(...body.items.toReversed());
      cursor = body.nextCursor;
    }

    expect(listTexts(replies)).toEqual(texts);
  });
});
