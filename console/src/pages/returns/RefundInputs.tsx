import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ReturnUpdateSchema } from 'wislet-client/schemas';
import type { RefundMethod } from 'wislet-client/types';
import { ContentInput } from '../../components/inputs/ContentInput';
import { REFUND_METHOD_NAMES } from '../../domain/returns';

export interface RefundValues {
  refundMethod: RefundMethod;
  reference: string;
}

const METHOD_CHOICES = Object.entries(REFUND_METHOD_NAMES).map(([id, name]) => ({ id, name }));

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
        choices={METHOD_CHOICES}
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
