import { explainInvalidState } from '../../api/RequestError';

export const explainDecidedRequest = explainInvalidState(
  'Someone else has just answered or declined this request. Nothing was sent.',
);
