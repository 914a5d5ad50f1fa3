import { ApiError, startSignInSchema } from '@upwell/contract';
import { useState } from 'react';
import type { SignInGrant } from '../services/api/api';
import { createSsoRequest, type SsoRequest } from '../services/sso/ssoRequest';
import { signIn, useAppDispatch, useServices } from '../store';
import { parseFields, useSubmission } from './useSubmission';

type SignInStep =
  | { name: 'email' }
  | { name: 'password' }
  | { name: 'popupBlocked'; request: SsoRequest; authUrl: string };

/** The server chooses between password and SSO by the email's domain. */
export function useSignInForm() {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const { isBusy, failure, clearFailure, runSubmission } = useSubmission();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: 'email' });

  async function submitGrant(grant: SignInGrant) {
    return (await dispatch(signIn(grant))).failure;
  }

  async function submitSso(request: SsoRequest, authUrl: string) {
    const grant = await request.requestGrant(authUrl);
    if (grant === 'blocked') setStep({ name: 'popupBlocked', request, authUrl });
    return typeof grant === 'string' ? undefined : submitGrant(grant);
  }

  async function submitEmail() {
    const fields = parseFields(startSignInSchema, { email });
    const request = await createSsoRequest();
    const method = await api.startSignIn({ ...fields, ...request.startParameters });
    if (method.mode === 'sso') return submitSso(request, method.authUrl);
    setStep({ name: 'password' });
  }

  function submitStep() {
    switch (step.name) {
      case 'email':
        return submitEmail();
      case 'password':
        if (password === '') throw ApiError.forFields({ password: { code: 'required' } });
        return submitGrant({ grant: 'password', email, password });
      case 'popupBlocked':
        // No request precedes the popup this time, so the browser attributes it to the tap.
        setStep({ name: 'email' });
        return submitSso(step.request, step.authUrl);
    }
  }

  return {
    email,
    password,
    stepName: step.name,
    isBusy,
    failure,
    changeEmail(text: string) {
      setEmail(text);
      setStep({ name: 'email' });
      clearFailure();
    },
    changePassword(text: string) {
      setPassword(text);
      clearFailure();
    },
    submitForm: () => runSubmission(submitStep),
  };
}
