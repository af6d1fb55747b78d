import type { SessionRequest } from '@sunsill/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fetchNonce } from '../../../api/auth.service';
import type { IdentityProvider } from '../../../platform/IdentityProvider';
import { useServices } from '../../../shared/hooks';
import { useColors, useThemeName } from '../../../shared/theme';
import { Button, Column, ErrorText, Row, Spinner, Text } from '../../../shared/ui';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useOfferedProviders } from '../hooks/useOfferedProviders';

function LabeledDivider({ label }: { label: string }) {
  const lineStyle = [styles.line, { backgroundColor: useColors().border }];
  return (
    <Row gap="md">
      <View style={lineStyle} />
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

interface ProviderButtonsProps {
  onCredentials: (credentials: SessionRequest) => Promise<void>;
}

export function ProviderButtons({ onCredentials }: ProviderButtonsProps) {
  const { t } = useTranslation(['account', 'common']);
  const { apiClient } = useServices();
  const isOnDarkBackground = useThemeName() === 'evening';
  const { providers, hasFailed, loadProviders } = useOfferedProviders();
  const request = useAccountRequest(async (provider: IdentityProvider) => {
    const credentials = await provider.requestCredentials(() => fetchNonce(apiClient));
    if (credentials) await onCredentials(credentials);
  });
  if (providers.length === 0 && !hasFailed) return null;

  return (
    <Column gap="md">
      <LabeledDivider label={t('signIn.or')} />
      <ErrorText message={request.errorMessage} />
      {providers.map(provider => (
        <provider.SignInButton
          key={provider.name}
          isOnDarkBackground={isOnDarkBackground}
          onPress={() => request.sendRequest(provider)}
        />
      ))}
      {request.isPending && <Spinner label={t('signIn.signingIn')} />}
      {hasFailed && (
        <>
          <Text color="textSecondary" align="center">
            {t('signIn.providersFailed')}
          </Text>
          <Button title={t('common:retry')} variant="tonal" onPress={loadProviders} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ line: { flex: 1, height: 1 } });
