import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { type Clock, DAY_MS, MINUTE_MS, SECOND_MS } from '#clock.js';

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024;
const USER_AGENT = 'Wislet/1.0 (catalogue image import)';
const DEFAULT_PAUSE_MS = MINUTE_MS;
const MAX_PAUSE_MS = DAY_MS;

/** Repeating the download cannot succeed. */
export class PermanentDownloadError extends Error {}

/** The image's host accepts no request for another delayMs. */
export class HostPausedError extends Error {
  constructor(readonly delayMs: number) {
    super(`the image host asked for a pause of ${delayMs} ms`);
  }
}

export interface ImageDownloader {
  downloadImage(url: string): Promise<Buffer>;
}

interface DownloaderOptions {
  allowsPrivateAddresses?: boolean;
  timeoutMs?: number;
}

/** Retry-After holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string, nowMs: number): number {
  const delayMs = /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs) ? DEFAULT_PAUSE_MS : Math.min(Math.max(delayMs, SECOND_MS), MAX_PAUSE_MS);
}

/** The agents check each resolved address, redirects included, and refuse private and loopback ones. */
export class HttpImageDownloader implements ImageDownloader {
  private readonly requestConfig: AxiosRequestConfig;
  private readonly timeoutMs: number;
  private readonly resumeTimesMsByHost = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    { allowsPrivateAddresses = false, timeoutMs = DOWNLOAD_TIMEOUT_MS }: DownloaderOptions = {},
  ) {
    this.timeoutMs = timeoutMs;
    this.requestConfig = {
      httpAgent: new RequestFilteringHttpAgent({ allowPrivateIPAddress: allowsPrivateAddresses }),
      httpsAgent: new RequestFilteringHttpsAgent({ allowPrivateIPAddress: allowsPrivateAddresses }),
      // Behind a proxy, the agents would check the proxy's address instead of the image's.
      proxy: false,
      headers: { 'User-Agent': USER_AGENT, Accept: 'image/webp, image/jpeg, image/png, image/*;q=0.8' },
      responseType: 'arraybuffer',
      maxContentLength: MAX_DOWNLOAD_BYTES,
      maxRedirects: 5,
      validateStatus: () => true,
    };
  }

  async downloadImage(url: string): Promise<Buffer> {
    const { host } = new URL(url);
    const remainingPauseMs = (this.resumeTimesMsByHost.get(host) ?? 0) - this.clock.getTimeMs();
    if (remainingPauseMs > 0) {
      throw new HostPausedError(remainingPauseMs);
    }

    const { status, headers, data } = await this.sendRequest(url);
    if (status === 429 || (status === 503 && 'retry-after' in headers)) {
      const delayMs = parseRetryAfterMs(String(headers['retry-after']), this.clock.getTimeMs());
      this.resumeTimesMsByHost.set(host, this.clock.getTimeMs() + delayMs);
      throw new HostPausedError(delayMs);
    }
    if (status >= 300) {
      const message = `the image host responded with status ${status}`;
      throw status < 500 && status !== 408 ? new PermanentDownloadError(message) : new Error(message);
    }
    return data;
  }

  private async sendRequest(url: string): Promise<AxiosResponse<Buffer>> {
    // Imported on first use, which shortens start-up.
    const { default: axios } = await import('axios');
    // Unlike axios's timeout option, the signal also bounds a slow body.
    const signal = AbortSignal.timeout(this.timeoutMs);
    return axios.get<Buffer>(url, { ...this.requestConfig, signal }).catch((error: unknown) => {
      throw signal.aborted ? new Error(`the download took more than ${this.timeoutMs} ms`) : error;
    });
  }
}
