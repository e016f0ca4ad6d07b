import { MINUTE_MS, SIGN_IN_RULES } from '@kapitaso/contract/limits';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LinkConfirmation } from '@/components/signIn/LinkConfirmation';
import { SignInFrame } from '@/components/signIn/SignInFrame';
import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { EmptyState } from '@/components/ui/EmptyState';
import { isRefusal } from '@/domain/failures';
import { useAccount } from '@/hooks/account/useAccount';
import { useLinkOwner, useSignInProof } from '@/hooks/account/useSignIn';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsSignedIn } from '@/stores/session';
import { useSignInProgress } from '@/stores/signInProgress';

const isDeadLink = (error: unknown): boolean =>
  isRefusal(error, 'signInFailed') || isRefusal(error, 'invalid');

function OpenedLink({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const signedIn = useIsSignedIn();
  const proof = useSignInProof();
  // Signing in reloads every reply, and by then the link is spent.
  const owner = useLinkOwner(token, proof.isIdle || proof.isError);
  const { returnTo } = useSignInProgress();
  // In a browser, the tab that asked carries on by itself.
  const leave = useGoBack(Platform.OS === 'web' ? '/' : (returnTo ?? '/'));
  const dead = isDeadLink(owner.error) || isDeadLink(proof.error);
  const email = account.data?.email;

  if (proof.isSuccess) return <SignInFrame />;
  if (signedIn && !account.data)
    return (
      <SignInFrame>
        <AwaitingReply query={account} />
      </SignInFrame>
    );
  if (email && (dead || owner.data?.email === email))
    return (
      <SignInFrame>
        <EmptyState
          picture="allClear"
          title={t(dead ? 'signIn.link.spent' : 'signIn.link.already')}
          body={t('signIn.link.alreadyBody', { email })}
          action={{ label: t('signIn.link.carryOn'), onPress: leave }}
        />
      </SignInFrame>
    );
  if (owner.data && !dead)
    return (
      <LinkConfirmation
        email={owner.data.email}
        currentEmail={email}
        attempt={proof}
        onConfirm={() => proof.mutate({ token }, { onSuccess: leave })}
        onDecline={leave}
      />
    );
  return (
    <SignInFrame>
      {dead ? (
        <EmptyState
          picture="lost"
          title={t('signIn.link.spent')}
          body={t('signIn.link.spentBody', { minutes: SIGN_IN_RULES.validMs / MINUTE_MS })}
          action={{ label: t('signIn.link.newLink'), onPress: () => router.dismissTo('/sign-in') }}
        />
      ) : (
        <AwaitingReply query={owner} />
      )}
    </SignInFrame>
  );
}

export default function VerifyRoute(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link may be opened while the first is still on screen.
  return <OpenedLink key={token} token={token} />;
}
