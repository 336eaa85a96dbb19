import { describe, expect, it } from 'vitest';
import { KannelSmsSender } from '#integrations/sms-sender.js';
import { startLoopbackServer } from './loopback-server.js';

async function createGatewayFixture(
  responder: Parameters<typeof startLoopbackServer>[0],
  timeoutMs?: number,
) {
  const { server, port, receivedQueries } = await startLoopbackServer(responder);
  return {
    sender: new KannelSmsSender(`http://127.0.0.1:${port}/cgi-bin/sendsms?from=Wislet`, timeoutMs),
    server,
    receivedQueries,
  };
}

describe('KannelSmsSender', () => {
  it.each([
    ['Have $23 + 35,000 LBP ready.', '0'],
    ['جهّز المبلغ: $23', '2'],
  ])('sends "%s" with coding %s', async (text, coding) => {
    const { sender, receivedQueries } = await createGatewayFixture(202);

    await sender.sendSms('+9613123456', text, 5);

    expect(receivedQueries).toEqual([
      { from: 'Wislet', to: '+9613123456', text, charset: 'UTF-8', coding, validity: '5' },
    ]);
  });

  it.each([
    ['0: Accepted for delivery', 'sent'],
    ['3: Queued for later delivery', 'queued'],
  ])('reads the answer "%s" as %s', async (body, expectedOutcome) => {
    const { sender } = await createGatewayFixture((_request, response) => response.writeHead(202).end(body));

    expect(await sender.sendSms('+9613123456', 'Hello', 5)).toBe(expectedOutcome);
  });

  it('reports an unknown outcome after a timeout', async () => {
    const { sender } = await createGatewayFixture(() => undefined, 50);

    expect(await sender.sendSms('+9613123456', 'Hello', 5)).toBe('unknown');
  });

  it('throws when the gateway is not listening', async () => {
    const { sender, server } = await createGatewayFixture(202);
    server.close();

    await expect(sender.sendSms('+9613123456', 'Hello', 5)).rejects.toMatchObject({
      cause: { code: 'ECONNREFUSED' },
    });
  });

  it('throws when the gateway refuses the message', async () => {
    const { sender } = await createGatewayFixture(403);

    await expect(sender.sendSms('+9613123456', 'Hello', 5)).rejects.toThrow('status 403');
  });
});
