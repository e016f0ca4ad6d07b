import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentNotice } from '@/components/account/UnsentNotice';
import { Button } from '@/components/ui/Button';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useHasSession } from '@/stores/session';

import { SignInFrame } from './SignInFrame';
import { SignInIntro } from './SignInIntro';

interface LinkConfirmationProps {
  email: string;
  /** Whom the device is signed in as now. */
  currentEmail?: string | null;
  attempt: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onDecline: () => void;
}

export function LinkConfirmation({
  email,
  currentEmail,
  attempt,
  onConfirm,
  onDecline,
}: LinkConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const hasSession = useHasSession();
  return (
    <SignInFrame
      footer={
        <>
          <FailureNotice error={attempt.error} />
          <Button
            label={t(currentEmail ? 'signIn.link.switch' : 'signIn.link.goOn')}
            busy={attempt.isPending}
            onPress={onConfirm}
          />
          <Button small look="quiet" label={t('signIn.link.notNow')} onPress={onDecline} />
        </>
      }
    >
      <Column gap="lg" style={{ marginVertical: 'auto' }}>
        <SignInIntro
          picture="mail"
          title={t('signIn.link.title')}
          body={t('signIn.link.body')}
          email={email}
        />
        {currentEmail ? (
          <>
            <Notice
              tone="accent"
              icon="swap-horizontal"
              text={t('signIn.link.replaces', { email: currentEmail })}
            />
            <UnsentNotice />
          </>
        ) : (
          <Notice text={t(hasSession ? 'signIn.link.joins' : 'signIn.link.elsewhere')} />
        )}
      </Column>
    </SignInFrame>
  );
}
