import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Dialog, type DialogContent } from '../components/ui/Dialog';
import { Toast, type ToastContent } from '../components/ui/Toast';
import { useRequiredContext } from './useRequiredContext';

interface Feedback {
  showToast: (toast: ToastContent) => void;
  showDialog: (dialog: DialogContent) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const feedback = useMemo(() => ({ showToast: setToast, showDialog: setDialog }), []);
  const hideToast = useCallback(() => setToast(null), []);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onHide={hideToast} />}
      {dialog && <Dialog dialog={dialog} onClose={() => setDialog(null)} />}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
