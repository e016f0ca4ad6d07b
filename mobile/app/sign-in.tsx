import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { deferred } from '@/components/deferred/deferred';
import { SignInFrame } from '@/components/signIn/SignInFrame';
import { settleSignInGate, SIGN_IN_REASONS } from '@/hooks/account/useSignInGate';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsSignedIn } from '@/stores/session';
import { isStillGood, useSignInProgress } from '@/stores/signInProgress';

const AddressStep = deferred('AddressStep');
const CodeStep = deferred('CodeStep');

export default function SignInRoute(): ReactElement {
  const params = useLocalSearchParams<{ reason?: string }>();
  const { mail, returnTo } = useSignInProgress();
  const [awaitsCode, setAwaitsCode] = useState(() => isStillGood(mail));
  const signedIn = useIsSignedIn();
  const focused = useIsFocused();

  // The session may also come from the link, opened on top of this screen or in another tab.
  const close = useEffectEvent(useGoBack(returnTo ?? '/'));
  useEffect(() => void (signedIn && focused && close()), [signedIn, focused]);
  useEffect(() => settleSignInGate, []);

  if (signedIn) return <SignInFrame />;
  if (mail && awaitsCode)
    return <CodeStep {...mail} onChangeAddress={() => setAwaitsCode(false)} />;
  return (
    <AddressStep
      reason={SIGN_IN_REASONS.find((reason) => reason === params.reason) ?? 'general'}
      lastAddress={mail?.email ?? ''}
      onSent={() => setAwaitsCode(true)}
    />
  );
}
