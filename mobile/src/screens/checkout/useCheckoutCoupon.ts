import type { Address, CartLine, CouponPreview } from 'wislet-client/types';
import { useDraftText, type DraftText } from '../../components/forms/useDraftText';
import { useCouponCode, useCouponPreviewQuery } from '../../queries/coupons';

export interface CheckoutCoupon {
  draft: DraftText;
  /** The server's answer for the typed code, or undefined while there is none. */
  preview: CouponPreview | undefined;
  error: Error | null;
  isChecking: boolean;
  /** The total is not known until the typed code is checked or cleared. */
  needsCheck: boolean;
  checkText: () => void;
  removeCoupon: () => void;
}

export function useCheckoutCoupon(address: Address | undefined, lines: CartLine[]): CheckoutCoupon {
  const [code, setCode] = useCouponCode();
  const draft = useDraftText(code);
  const { data, error, isFetching, refetch } = useCouponPreviewQuery(code, address, lines);
  const preview = draft.isEdited ? undefined : data;

  function applyCode(newCode: string): void {
    draft.setText(newCode);
    if (newCode === code && code !== '') {
      void refetch();
    } else {
      setCode(newCode);
    }
  }

  return {
    draft,
    preview,
    error: draft.isEdited ? null : error,
    isChecking: isFetching,
    needsCheck: draft.hasText && preview === undefined,
    checkText: () => applyCode(draft.getText().trim()),
    removeCoupon: () => applyCode(''),
  };
}
