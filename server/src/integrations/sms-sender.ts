import { SECOND_MS } from '#clock.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CONNECTION_ERROR_CODES = ['ECONNREFUSED', 'EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'];
// While its carrier link is down, Kannel answers 202 with `3: Queued for later delivery`.
const QUEUED_BODY_PREFIX = '3:';
const GSM_CODING = '0';
const UCS2_CODING = '2';
const GSM_TEXT_PATTERN = /^[\w\s.,:!?$+()'-]*$/;

/** queued: the gateway holds the message until its carrier link returns. unknown: the gateway did not answer. */
export type SmsOutcome = 'sent' | 'queued' | 'unknown';

export interface SmsSender {
  /** Rejects only if the message will never be delivered. An undelivered one expires after validityMinutes. */
  sendSms(phone: string, text: string, validityMinutes: number): Promise<SmsOutcome>;
}

/** Returns undefined if the request may have reached the gateway, but no complete response came back. */
async function requestGateway(
  url: URL,
  timeoutMs: number,
): Promise<{ status: number; body: string } | undefined> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    if (CONNECTION_ERROR_CODES.includes(cause?.code ?? '')) {
      throw error;
    }
    return undefined;
  }
}

/** gatewayUrl is Kannel's sendsms URL with its `username`, `password` and `from` parameters. */
export class KannelSmsSender implements SmsSender {
  constructor(
    private readonly gatewayUrl: string,
    private readonly timeoutMs = REQUEST_TIMEOUT_MS,
  ) {}

  async sendSms(phone: string, text: string, validityMinutes: number): Promise<SmsOutcome> {
    const url = new URL(this.gatewayUrl);
    url.searchParams.set('to', phone);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    url.searchParams.set('coding', GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING);
    url.searchParams.set('validity', String(validityMinutes));

    const response = await requestGateway(url, this.timeoutMs);
    if (response === undefined) {
      return 'unknown';
    }
    if (response.status >= 300) {
      throw new Error(`SMS gateway responded with status ${response.status}`);
    }
    return response.body.startsWith(QUEUED_BODY_PREFIX) ? 'queued' : 'sent';
  }
}
