import type { SignInProvider } from '@sunsill/core';
import { useCallback, useEffect, useState } from 'react';

import { fetchProviders } from '../../../api/auth.service';
import { useServices } from '../../../shared/hooks';

/** Returns the identity providers that both this device and the server support. */
export function useOfferedProviders() {
  const { apiClient, identityProviders } = useServices();
  const [serverProviders, setServerProviders] = useState<SignInProvider[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  const loadProviders = useCallback(() => {
    if (identityProviders.length === 0) return;
    setHasFailed(false);
    fetchProviders(apiClient).then(setServerProviders, () => setHasFailed(true));
  }, [apiClient, identityProviders]);
  useEffect(loadProviders, [loadProviders]);

  const providers = identityProviders.filter(({ name }) => serverProviders.includes(name));
  return { providers, hasFailed, loadProviders };
}
