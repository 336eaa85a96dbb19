import { describe, expect, it } from 'vitest';
import { KannelSmsSender } from '#integrations/sms-sender.js';
import { startLoopbackServer } from './loopback-server.js';

async function createGatewayFixture(statusCode: number) {
  const { port, receivedQueries } = await startLoopbackServer(statusCode);
  return {
    sender: new KannelSmsSender(`http://127.0.0.1:${port}/cgi-bin/sendsms?from=Wislet`),
    receivedQueries,
  };
}

describe('KannelSmsSender', () => {
  it.each([
    ['Have $23 + 35,000 LBP ready.', '0'],
    ['جهّز المبلغ: $23', '2'],
  ])('sends "%s" with coding %s', async (text, coding) => {
    const { sender, receivedQueries } = await createGatewayFixture(202);

    await sender.sendSms('+9613123456', text);

    expect(receivedQueries).toEqual([{ from: 'Wislet', to: '+9613123456', text, charset: 'UTF-8', coding }]);
  });

  it('throws when the gateway refuses the message', async () => {
    const { sender } = await createGatewayFixture(403);

    await expect(sender.sendSms('+9613123456', 'Hello')).rejects.toThrow('status 403');
  });
});
