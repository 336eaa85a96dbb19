import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ReturnUpdateSchema } from 'wislet-client/schemas';
import type { RefundMethod } from 'wislet-client/types';
import { ContentInput } from '../../components/inputs/ContentInput';
import { PAYMENT_METHOD_CHOICES } from '../../domain/returns';

export interface RefundValues {
  refundMethod: RefundMethod;
  reference: string;
}

export function useIsCashRefund(): boolean {
  return useWatch<RefundValues, 'refundMethod'>({ name: 'refundMethod' }) === 'cash';
}

export function RefundInputs(): ReactElement {
  const isCash = useIsCashRefund();

  return (
    <>
      <RadioButtonGroupInput
        source="refundMethod"
        label="Paid by"
        choices={PAYMENT_METHOD_CHOICES}
        validate={required()}
        helperText={false}
      />
      <ContentInput
        source="reference"
        label="Reference"
        helperText={
          isCash ? 'Optional, such as a receipt number.' : "The transfer's number. The shopper sees it."
        }
        maxLength={ReturnUpdateSchema.properties.reference.maxLength}
        isRequired={!isCash}
      />
    </>
  );
}
