import { useState } from 'react';
import { useOnlineCall } from './useOnlineCall';

/** The password is fetched for each reveal and lives only in this screen. */
export function usePortalPassword(id: string): { password: string | null; toggle(): void } {
  const [password, setPassword] = useState<string | null>(null);
  const { call } = useOnlineCall();
  return {
    password,
    toggle: () =>
      password === null
        ? call(
            client => client('GET /customers/:id/portal-password', { id }),
            answer => setPassword(answer.portal_password),
          )
        : setPassword(null),
  };
}
