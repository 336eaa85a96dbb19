import { useState } from 'react';
import { useLogin } from 'react-admin';
import type { Session } from 'wislet-client/types';
import { convertToRequestError } from '../../api/RequestError';

interface SignIn {
  /** The server has asked for secondFactorCode. */
  needsSecondFactor: boolean;
  signIn: (request: Promise<{ data: Session }>) => Promise<undefined>;
}

export function useSignIn(): SignIn {
  const login = useLogin();
  const [needsSecondFactor, setNeedsSecondFactor] = useState(false);

  async function signIn(request: Promise<{ data: Session }>): Promise<undefined> {
    try {
      await login((await request).data);
    } catch (error) {
      if (convertToRequestError(error).code !== 'second_factor_required') {
        throw error;
      }
      setNeedsSecondFactor(true);
    }
  }

  return { needsSecondFactor, signIn };
}
