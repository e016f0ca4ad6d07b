import { signInCodeField } from '@kapitaso/contract/accounts';
import { MINUTE_MS, SIGN_IN_RULES } from '@kapitaso/contract/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { InputBox } from '@/components/ui/InputBox';
import { FailureNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { space, textStyles } from '@/design/tokens';
import { isRefusal } from '@/domain/failures';
import { useSecondsUntilResend, useSignInMail, useSignInProof } from '@/hooks/account/useSignIn';
import { showToast } from '@/platform/toast';
import type { SentMail } from '@/stores/signInProgress';

import { SignInFrame } from './SignInFrame';
import { SignInIntro } from './SignInIntro';

interface CodeStepProps extends SentMail {
  onChangeAddress: () => void;
}

export function CodeStep({ email, sentAt, onChangeAddress }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const proof = useSignInProof();
  const mail = useSignInMail();
  const seconds = useSecondsUntilResend(sentAt);
  const wrong = isRefusal(proof.error, 'signInFailed');
  const refusal = wrong ? t('signIn.wrongCode', { tries: SIGN_IN_RULES.wrongCodes }) : undefined;

  /** Says whether the text was a whole code. */
  function present(text: string): boolean {
    const { data: code } = signInCodeField.safeParse(text);
    if (code && !proof.isPending) proof.mutate({ email, code });
    return code !== undefined;
  }

  function type(text: string): void {
    setTyped(text);
    setIncomplete(false);
    if (proof.isError) proof.reset();
    present(text);
  }

  const submit = (): void => setIncomplete(!present(typed));

  function resend(): void {
    type('');
    mail.mutate(email, { onSuccess: () => showToast({ message: t('signIn.resent') }) });
  }

  return (
    <SignInFrame
      footer={
        <>
          <FailureNotice error={(!wrong && proof.error) || mail.error} />
          <Button label={t('signIn.title')} busy={proof.isPending} onPress={submit} />
        </>
      }
    >
      <SignInIntro
        picture="mail"
        title={t('signIn.checkMail')}
        body={t('signIn.sentTo')}
        email={email}
      />
      <Field
        label={t('signIn.code')}
        hint={t('signIn.codeHint', { minutes: SIGN_IN_RULES.validMs / MINUTE_MS })}
        error={incomplete ? t('form.problems.code') : refusal}
      >
        <InputBox
          autoFocus
          aria-label={t('signIn.code')}
          value={typed}
          onChangeText={type}
          onSubmitEditing={submit}
          invalid={incomplete || wrong}
          placeholder={'•'.repeat(SIGN_IN_RULES.codeDigits)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.digits}
        />
      </Field>
      <Row wrap style={styles.ways}>
        <Button
          small
          look="quiet"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={mail.isPending}
          onPress={resend}
        />
        <Button small look="quiet" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </Row>
    </SignInFrame>
  );
}

const { fontFamily, fontSize } = textStyles.title;

const styles = StyleSheet.create({
  digits: { fontFamily, fontSize, letterSpacing: space.md, textAlign: 'center' },
  ways: { gap: 0, justifyContent: 'space-evenly' },
});
