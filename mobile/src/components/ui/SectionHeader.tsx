import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from './AppText';
import { Row } from './layout';

/** children are actions, shown at the end. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row>
      <AppText variant="heading" role="heading" isFlexible>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
