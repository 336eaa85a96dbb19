import { SECOND_MS } from '#clock.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const GSM_CODING = '0';
const UCS2_CODING = '2';
const GSM_TEXT_PATTERN = /^[\w\s.,:!?$+()'-]*$/;

export interface SmsSender {
  sendSms(phone: string, text: string): Promise<void>;
}

/** gatewayUrl is Kannel's sendsms URL with its `username`, `password` and `from` parameters. */
export class KannelSmsSender implements SmsSender {
  constructor(private readonly gatewayUrl: string) {}

  async sendSms(phone: string, text: string): Promise<void> {
    const url = new URL(this.gatewayUrl);
    url.searchParams.set('to', phone);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    url.searchParams.set('coding', GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING);

    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`SMS gateway responded with status ${response.status}`);
    }
  }
}
