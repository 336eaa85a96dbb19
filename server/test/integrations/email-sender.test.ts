import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { requireTlsForCredentials, SmtpEmailSender } from '#integrations/email-sender.js';

const EMAIL = { to: 'shopper@wislet.test', subject: 'Wislet', text: 'رمز التحقق هو 123456' };

async function createSmtpFixture(options: SMTPServerOptions = {}) {
  const receivedMessages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptMessage) {
      receivedMessages.push(await text(stream));
      acceptMessage();
    },
    ...options,
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { sender: new SmtpEmailSender(smtpUrl, 'hello@wislet.test'), smtpUrl, receivedMessages };
}

describe('SmtpEmailSender', () => {
  it('delivers Arabic text intact', async () => {
    const { sender, receivedMessages } = await createSmtpFixture();

    await sender.sendEmail(EMAIL);

    const [headers, body] = receivedMessages[0].split('\r\n\r\n');
    expect(headers).toContain('To: shopper@wislet.test');
    expect(Buffer.from(body, 'base64').toString()).toBe(EMAIL.text);
  });

  it("sends a remote URL's credentials to no server that lacks TLS", async () => {
    const onAuth = vi.fn((_credentials, _session, respond) => respond(null, { user: 'wislet' }));
    const { smtpUrl } = await createSmtpFixture({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth,
    });
    const url = new URL(requireTlsForCredentials('smtp://wislet:secret@mail.wislet.test?ignoreTLS=true'));
    url.host = new URL(smtpUrl).host;

    await expect(new SmtpEmailSender(url.href, 'hello@wislet.test').sendEmail(EMAIL)).rejects.toThrow('ETLS');

    expect(onAuth).not.toHaveBeenCalled();
  });

  it('needs no TLS on loopback', () => {
    expect(requireTlsForCredentials('smtp://wislet:secret@localhost:25')).not.toContain('requireTLS');
  });

  it('keeps the recipient out of the error when the server refuses it', async () => {
    const { sender } = await createSmtpFixture({
      onRcptTo: ({ address }, _session, respond) => respond(new Error(`${address} is unknown`)),
    });

    await expect(sender.sendEmail(EMAIL)).rejects.toThrow(/^SMTP delivery failed with code EENVELOPE$/);
  });
});
