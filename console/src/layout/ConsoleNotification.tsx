import type { ReactElement } from 'react';
import { Notification } from 'react-admin';

/** At the bottom, react-admin's default, an error would cover the submit button of a tall dialog. */
export function ConsoleNotification(): ReactElement {
  return <Notification anchorOrigin={{ vertical: 'top', horizontal: 'center' }} sx={{ '&&': { top: 4 } }} />;
}
