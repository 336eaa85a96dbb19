import { useState } from 'react';
import type { Address, CartLine, CouponPreview } from 'wislet-client/types';
import { useCouponCode, useCouponPreviewQuery } from '../../queries/coupons';

export interface CheckoutCoupon {
  text: string;
  setText: (text: string) => void;
  /** The server's answer for text, or undefined while there is none. */
  preview: CouponPreview | undefined;
  error: Error | null;
  isChecking: boolean;
  /** The total is not known until text is checked or cleared. */
  needsCheck: boolean;
  checkText: () => void;
  removeCoupon: () => void;
}

export function useCheckoutCoupon(address: Address | undefined, lines: CartLine[]): CheckoutCoupon {
  const [code, setCode] = useCouponCode();
  const [text, setText] = useState(code);
  const { data, error, isFetching, refetch } = useCouponPreviewQuery(code, address, lines);
  const typedCode = text.trim();
  const preview = typedCode === code ? data : undefined;

  return {
    text,
    setText,
    preview,
    error: typedCode === code ? error : null,
    isChecking: isFetching,
    needsCheck: typedCode !== '' && preview === undefined,
    checkText: () => (typedCode === code && code !== '' ? void refetch() : setCode(typedCode)),
    removeCoupon: () => {
      setText('');
      setCode('');
    },
  };
}
