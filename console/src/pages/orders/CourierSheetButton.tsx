import { FileDownloadOutlined } from '@mui/icons-material';
import type { ReactElement } from 'react';
import { exportCourierSheet } from 'wislet-client/api';
import type { ExportCourierSheetData } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { saveAttachment } from '../../api/saveAttachment';
import { ActionButton } from '../../components/ActionButton';
import { formatCount } from '../../domain/formats';

const ORDER_ROW_PATTERN = /\r\nW-\d+,/g;
const COURIER_SHEET_RULE = 'It takes only orders that are ready or out for delivery.';

export function CourierSheetButton({ query }: Pick<ExportCourierSheetData, 'query'>): ReactElement {
  async function downloadSheet(): Promise<string> {
    // Reading the response as text would drop the byte order mark that Excel needs.
    const response = await exportCourierSheet({ query, responseType: 'blob' });
    const orderCount = (await response.data.text()).match(ORDER_ROW_PATTERN)?.length ?? 0;
    if (orderCount === 0) {
      throw new RequestError(`The sheet would be empty. ${COURIER_SHEET_RULE}`);
    }
    saveAttachment(response);
    return `The sheet has ${formatCount(orderCount, 'order')}. ${COURIER_SHEET_RULE}`;
  }

  return <ActionButton label="Courier sheet" startIcon={<FileDownloadOutlined />} onClick={downloadSheet} />;
}
