import { useEffect, useState } from 'react';
import { useOnlineCall } from './useOnlineCall';
import { useIsShown } from './useShown';

/** The password is fetched for each reveal, and forgotten when another screen, such as the form, covers this one. */
export function usePortalPassword(id: string): { password: string | null; toggle(): void } {
  const [password, setPassword] = useState<string | null>(null);
  const { call } = useOnlineCall();
  const isShown = useIsShown();
  useEffect(() => setPassword(null), [id, isShown]);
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
