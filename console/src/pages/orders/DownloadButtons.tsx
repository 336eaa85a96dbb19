import { FileDownloadOutlined } from '@mui/icons-material';
import type { AxiosResponse } from 'axios';
import type { ReactElement } from 'react';
import { exportCourierSheet, getInvoicePdf } from 'wislet-client/api';
import type { ExportCourierSheetData } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';

/** The request needs the bearer token, so a plain link cannot download the file. */
function saveAttachment({ data, headers }: AxiosResponse<Blob>): undefined {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = /filename="?([^";]+)/.exec(String(headers['content-disposition']))?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}

export function InvoiceButton({ orderId }: { orderId: string }): ReactElement {
  return (
    <ActionButton
      label="Invoice"
      startIcon={<FileDownloadOutlined />}
      onClick={() => getInvoicePdf({ path: { id: orderId } }).then(saveAttachment)}
    />
  );
}

export function CourierSheetButton({ query }: Pick<ExportCourierSheetData, 'query'>): ReactElement {
  return (
    <ActionButton
      label="Courier sheet"
      startIcon={<FileDownloadOutlined />}
      // Reading the response as text would drop the byte order mark that Excel needs.
      onClick={() => exportCourierSheet({ query, responseType: 'blob' }).then(saveAttachment)}
    />
  );
}
