import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { readData, type Schemas } from '../api-client.ts';
import { hasErrorCode } from '../api-errors.ts';

type Mutation<Body> = UseMutationResult<void, Error, Body>;

export function isCodeRejection(error: unknown): boolean {
  return hasErrorCode(error, 'CODE_INVALID') || hasErrorCode(error, 'CODE_EXPIRED');
}

export function useSendCode(): Mutation<Schemas['CodeRequestDto']> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (body) => readData(api.POST('/v1/auth/codes', { body })) });
}

export function useCreateSession(): Mutation<Schemas['SessionRequestDto']> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (body) =>
      session.signIn(await readData(api.POST('/v1/auth/sessions', { body }))),
  });
}

export function useCreateAccount(): Mutation<Schemas['AccountRequestDto']> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (body) =>
      session.signIn(await readData(api.POST('/v1/auth/accounts', { body }))),
  });
}
