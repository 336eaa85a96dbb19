import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <Link href={`tel:${phone}`} noWrap>
      {formatInternationalPhone(phone)}
    </Link>
  );
}
