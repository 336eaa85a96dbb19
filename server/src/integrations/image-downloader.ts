import type { AxiosRequestConfig } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { SECOND_MS } from '#clock.js';

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024;

export interface ImageDownloader {
  downloadImage(url: string): Promise<Buffer>;
}

/** The agents check each resolved address, redirects included, and refuse private and loopback ones. */
export class HttpImageDownloader implements ImageDownloader {
  private readonly requestConfig: AxiosRequestConfig = {
    httpAgent: new RequestFilteringHttpAgent(),
    httpsAgent: new RequestFilteringHttpsAgent(),
    // Behind a proxy, the agents would check the proxy's address instead of the image's.
    proxy: false,
    responseType: 'arraybuffer',
    maxContentLength: MAX_DOWNLOAD_BYTES,
    maxRedirects: 5,
  };

  async downloadImage(url: string): Promise<Buffer> {
    // Imported on first use, which shortens start-up.
    const { default: axios } = await import('axios');
    const response = await axios.get<Buffer>(url, {
      ...this.requestConfig,
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    return response.data;
  }
}
