import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useSignOut } from '@/hooks/account/useAccountActions';
import { useOutboxItems } from '@/stores/outbox';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSignOut();
  const count = useOutboxItems().length;
  const signOut = { label: t('account.signOut.title'), busy: isPending, onPress: mutate };
  const withPostsWaiting: ButtonProps[] = [
    {
      label: t('account.signOut.seeWaiting'),
      onPress() {
        onClose();
        router.navigate('/outbox');
      },
    },
    { ...signOut, look: 'destructive', label: t('account.signOut.anyway') },
  ];
  return (
    <Dialog
      title={t('account.signOut.question')}
      body={count > 0 ? t('account.unsent', { count }) : t('account.signOut.body')}
      actions={count > 0 ? withPostsWaiting : [signOut]}
      error={error}
      onClose={onClose}
    />
  );
}
