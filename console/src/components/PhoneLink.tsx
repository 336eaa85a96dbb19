import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { formatPhone } from '../domain/formats';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <Link href={`tel:${phone}`} noWrap>
      {formatPhone(phone)}
    </Link>
  );
}
