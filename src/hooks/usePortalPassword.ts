import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useOnlineCall } from './useOnlineCall';

/** The password is fetched for each reveal, and forgotten when another screen, such as the form, covers this one. */
export function usePortalPassword(id: string): { password: string | null; toggle(): void } {
  const [password, setPassword] = useState<string | null>(null);
  const { call } = useOnlineCall();
  const isShown = useIsFocused();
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
