import type { ReactElement } from 'react';
import { radii } from '../../theme/tokens';
import { RemoteImage } from '../ui/RemoteImage';

export function Thumbnail({ url, size = 56 }: { url: string | null; size?: number }): ReactElement {
  return (
    <RemoteImage url={url} size="small" style={{ width: size, height: size, borderRadius: radii.image }} />
  );
}
