import * as api from 'wislet-client/api';
import { TEST_OPERATOR } from '../../server/dev/test-logins.js';
import type { AppDriver } from './app-driver.js';
import type { Fixtures } from './fixtures.js';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const openWelcome = openScreen('guest', '/profile', 'signIn.signIn');

const requestSecondCode = chainSteps(openWelcome, async (app) => {
  const phone = { en: '70 111 222', ar: '70 111 333' }[app.locale];
  await api.requestPhoneCode({ body: { phone }, throwOnError: false });
  await app.fillField('signIn.mobileNumber', phone);
  await app.pressButtons('signIn.sendCode');
});

const askSupportAboutProduct = chainSteps(
  openScreen('newShopper', '/products/:shoesId', 'assistant.button'),
  async (app) => {
    await app.submitField('assistant.placeholder', { en: 'Are they original?', ar: 'هل هو أصلي؟' });
    await app.pressButtons('assistant.askSupport');
    await app.waitForText('support.privacy');
  },
);

/** Returns the ticket's id. */
async function draftReply(app: AppDriver, fixtures: Fixtures): Promise<string> {
  const session = await fixtures.registerShopper();
  const message = { en: 'One shoe arrived scuffed.', ar: 'وصلتني فردة مخدوشة.' }[app.locale];
  const { id } = (await api.createTicket({ auth: session.accessToken, body: { message } })).data;
  await app.openPath(`/tickets/${id}`, session);
  await app.pressButtons('photos.addPhoto');
  await app.pickPhoto(fixtures.photo);
  await app.fillField('support.replyPlaceholder', {
    en: 'Here it is from the side, in daylight.',
    ar: 'هذه صورتها من الجنب، في ضوء النهار.',
  });
  return id;
}

export const communityScenarios: Record<string, Scenario> = {
  'ask-ai-new-ticket': askSupportAboutProduct,
  'ask-ai-ticket': chainSteps(askSupportAboutProduct, async (app) => {
    await app.pressButtons('common.send');
    await app.waitForText('support.waiting');
  }),
  'welcome-code-wait': requestSecondCode,
  'welcome-code-earlier': chainSteps(requestSecondCode, (app) => app.pressButtons('signIn.haveCode')),
  'welcome-session-ended': async (app, { shopper }) => {
    await app.openPath('/', { ...shopper, accessToken: 'expired', refreshToken: 'revoked' });
    await app.waitForText('signIn.sessionEnded');
  },
  'social-post-guest': openScreen('guest', '/posts/1'),
  'social-own-posts': openScreen('newShopper', '/profile', 'social.myPosts'),
  'social-photo-post': chainSteps(
    openScreen('newShopper', '/products/:shoesId', 'product.postAbout', 'photos.addPhoto'),
    async (app, { photo }) => {
      await app.pickPhoto(photo);
      await app.waitForLoading();
      await app.pressButtons('social.publish');
      await app.submitField('social.commentPlaceholder', { en: 'True to size.', ar: 'المقاس مضبوط.' });
      await app.submitField('social.commentPlaceholder', { en: 'And very light.', ar: 'وخفيف كتير.' });
      await app.submitField('social.commentPlaceholder', { en: 'They took a week.', ar: 'وصل خلال أسبوع.' });
    },
  ),
  'support-reply': draftReply,
  'support-reply-photo': chainSteps(draftReply, (app) => app.pressButtons('common.send', 'photos.enlarge')),
  'support-reply-closed': async (app, fixtures) => {
    const id = await draftReply(app, fixtures);
    const auth = (await api.signInWithPassword({ body: TEST_OPERATOR })).data.accessToken;
    await api.closeTicket({ auth, path: { id }, body: {} });
    await app.pressButtons('common.send');
    await app.waitForText('support.continueInNewTicket');
  },
};
