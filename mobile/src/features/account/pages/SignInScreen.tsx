import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestEmailCode } from '../../../api/auth.service';
import { useServices } from '../../../shared/hooks';
import { Column, Header, Screen, ScrollContent, Tile } from '../../../shared/ui';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { IllustratedHeading } from '../components/IllustratedHeading';
import { ProviderButtons } from '../components/ProviderButtons';
import { SwitchAccountDialog } from '../components/SwitchAccountDialog';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { apiClient } = useServices();
  const { signIn, pendingSession, completeSignIn, cancelSignIn } = useSignIn();
  const [email, setEmail] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);

  async function sendCode(recipient: string) {
    setChallengeId(await requestEmailCode(apiClient, recipient));
    setEmail(recipient);
  }

  return (
    <Screen header={<Header title={t('signIn.title')} hasBackButton />}>
      <ScrollContent>
        <IllustratedHeading
          title={challengeId ? t('code.heading') : t('signIn.heading')}
          subtitle={challengeId ? t('code.message', { email }) : t('signIn.message')}
        />
        <Tile>
          {challengeId ? (
            <CodeForm
              onSubmit={code => signIn({ provider: 'email', challengeId, code })}
              onResend={() => sendCode(email)}
              onChangeEmail={() => setChallengeId(null)}
            />
          ) : (
            <Column gap="md">
              <EmailForm defaultEmail={email} onSubmit={sendCode} />
              <ProviderButtons onCredentials={signIn} />
            </Column>
          )}
        </Tile>
      </ScrollContent>
      {pendingSession && (
        <SwitchAccountDialog
          onChoose={choice => completeSignIn(pendingSession, choice)}
          onCancel={() => {
            cancelSignIn(pendingSession);
            setChallengeId(null);
          }}
        />
      )}
    </Screen>
  );
}
