import type { AxiosResponse } from 'axios';

/** The request needs the bearer token, so a plain link cannot download the file. */
export function saveAttachment({ data, headers }: AxiosResponse<Blob>): undefined {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}
