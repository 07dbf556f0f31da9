import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/common';
import { CodeStep } from '@/components/sync/CodeStep';
import { EmailStep } from '@/components/sync/EmailStep';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { t } from '@/i18n';

export default function SignInScreen(): ReactElement {
  const { data: status, isPending } = useSyncStatus();
  const [enteredEmail, setEnteredEmail] = useState<string | null>(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const email = enteredEmail ?? (status?.phase === 'signInRequired' ? status.email : null) ?? '';
  const changeEmail = () => setIsCodeSent(false);
  useBackHandler(isCodeSent, changeEmail);

  function showCodeStep(recipient: string): void {
    setEnteredEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <StackHeader title={t('sync.signIn.title')} onNavigate={isCodeSent ? changeEmail : undefined} />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={changeEmail} onSignedIn={() => router.dismissTo('/sync')} />
      ) : (
        !isPending && <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}
