import { useEffect, useRef, type KeyboardEvent, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

function preventImplicitSubmit(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
    event.preventDefault();
  }
}

/** Scrolls to the first error or conflict after each submit. */
export function FormBody({
  ignoresEnter,
  children,
}: PropsWithChildren<{ ignoresEnter?: boolean }>): ReactElement {
  const bodyRef = useRef<HTMLDivElement>(null);
  const { submitCount } = useFormState();

  useEffect(() => {
    bodyRef.current
      ?.querySelector('[aria-invalid=true], [data-conflict]')
      ?.scrollIntoView({ block: 'center' });
  }, [submitCount]);

  return (
    <div ref={bodyRef} onKeyDown={ignoresEnter ? preventImplicitSubmit : undefined}>
      {children}
    </div>
  );
}
