import { writeServerAddress } from '@timesheet/domain/members/addresses';
import type { NewSession } from '@timesheet/domain/members/contract';
import { useEffect, useRef } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { create } from 'zustand';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { dropInvitation } from '@/navigation/arrival';
import type { Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { apiUrl, choosesServer } from '@/services/api-url';
import { connectTo } from '@/services/server';
import { beginSession } from '@/services/session';

export type AuthForm = SaveForm<FieldValues>;

interface Options<Values> {
  defaults: Values;
  request(values: Values): Call<NewSession>;
  onRefused?(error: ApiError): unknown;
}

/** An address that was typed on Sign in goes along to Sign up and Join. */
const useTypedServer = create<{ typed?: string }>(() => ({}));

/** A form that begins a session. On a phone it also has the field `server`, which is checked first. */
export function useAuthForm<Values extends FieldValues>({ defaults, request, onRefused }: Options<Values>): AuthForm {
  const sentTo = useRef('');

  const form: AuthForm = useSaveForm<FieldValues, NewSession>({
    defaults: { ...defaults, server: useTypedServer.getState().typed ?? writeServerAddress(apiUrl()) },
    async request({ server, ...values }, showBusy) {
      if (choosesServer) {
        showBusy();
        const problem = await connectTo(server);
        if (problem) return void form.setError('server', { type: problem }, { shouldFocus: true });
      }
      sentTo.current = apiUrl();
      return request(values as Values);
    },
    async onSaved({ token, me }) {
      // Another form may have named another server meanwhile.
      if (sentTo.current !== apiUrl()) return;
      useTypedServer.setState({ typed: undefined });
      dropInvitation();
      await beginSession(token, me);
    },
    onRefused,
  });

  const typed: string = useWatch({ control: form.control, name: 'server' });
  useEffect(() => useTypedServer.setState({ typed }), [typed]);

  return form;
}
