import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { useSignInProgress } from '@/stores/signInProgress';

interface SignInFrameProps {
  footer?: ReactNode;
  children?: ReactNode;
}

export function SignInFrame({ footer, children }: SignInFrameProps): ReactElement {
  const { t } = useTranslation();
  const backTo = useSignInProgress(({ returnTo }) => returnTo ?? '/');
  const scroller = useRef<ScrollView>(null);

  // On a small phone the picture makes way for the field under it.
  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => opening.remove();
  }, []);

  return (
    <Screen title={t('signIn.title')} backTo={backTo} footer={footer} scrollRef={scroller}>
      {children}
    </Screen>
  );
}
