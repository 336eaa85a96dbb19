import { Button, type ButtonProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useActionRunner, type Action } from '../api/useActionRunner';

interface ActionButtonProps extends Pick<ButtonProps, 'variant' | 'color' | 'startIcon' | 'size'> {
  label: string;
  onClick: Action;
}

export function ActionButton({
  label,
  onClick,
  variant = 'outlined',
  ...props
}: ActionButtonProps): ReactElement {
  const runAction = useActionRunner();
  const notify = useNotify();
  const [isPending, setIsPending] = useState(false);

  async function handleClick(): Promise<void> {
    setIsPending(true);
    const error = await runAction(onClick);
    setIsPending(false);
    if (error !== undefined) {
      notify(error.message, { type: 'error' });
    }
  }

  return (
    <Button
      {...props}
      variant={variant}
      loading={isPending}
      onClick={({ detail: clickCount }) => {
        // The second click of a double click could hit the button that replaces this one.
        if (clickCount < 2) {
          void handleClick();
        }
      }}
    >
      {label}
    </Button>
  );
}
