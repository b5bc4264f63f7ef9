import { useEffect, useState } from 'react';
import { fetchSignInOptions } from '../api/account';
import { useOnline } from '../stores/connection';

/** One web build serves any server, so the server says which client it is. */
export default function useGoogleClientId() {
  const [clientId, setClientId] = useState(null);
  const online = useOnline();
  useEffect(() => {
    if (online)
      fetchSignInOptions().then(
        ({ googleWebClientId }) => setClientId(googleWebClientId),
        () => setClientId(null),
      );
  }, [online]);
  return clientId;
}
