import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { FailureNotice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { addressFormSchema } from '@/domain/forms/accountForms';
import { useSignInMail } from '@/hooks/account/useSignIn';
import type { SignInReason } from '@/hooks/account/useSignInGate';
import { useDraftForm } from '@/hooks/useDraftForm';

import { SignInFrame } from './SignInFrame';
import { SignInIntro } from './SignInIntro';

const PICTURES = { general: 'welcome', follow: 'pets', reportMissing: 'homecoming' } as const;

interface AddressStepProps {
  reason: SignInReason | 'general';
  lastAddress: string;
  onSent: () => void;
}

export function AddressStep({ reason, lastAddress, onSent }: AddressStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useDraftForm(null, addressFormSchema, { email: lastAddress });
  const mail = useSignInMail();
  const send = handleSubmit(
    ({ email }) => mail.isPending || mail.mutate(email, { onSuccess: onSent }),
  );
  return (
    <SignInFrame
      footer={
        <>
          <FailureNotice error={mail.error} />
          <Button icon="mail" label={t('signIn.sendCode')} busy={mail.isPending} onPress={send} />
        </>
      }
    >
      <SignInIntro
        picture={PICTURES[reason]}
        title={t(`signIn.reasons.${reason}.title`)}
        body={t(`signIn.reasons.${reason}.body`)}
      />
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      <Column gap="sm">
        <Fact icon="key-outline" text={t('signIn.promises.noPassword')} />
        <Fact icon="lock-closed-outline" text={t('signIn.promises.private')} />
        <Fact icon="paw-outline" text={t('signIn.promises.kept')} />
      </Column>
    </SignInFrame>
  );
}
