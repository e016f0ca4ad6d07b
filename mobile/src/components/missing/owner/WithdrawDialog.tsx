import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { MaybePending } from '@/domain/outbox/pending';
import { useWithdrawal } from '@/hooks/missing/useMissingPet';

interface WithdrawDialogProps {
  dog: MaybePending<Dog>;
  onWithdrawn?: () => void;
  onClose: () => void;
}

export function WithdrawDialog({ dog, onWithdrawn, onClose }: WithdrawDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useWithdrawal(dog, () => {
    onClose();
    onWithdrawn?.();
  });
  const mayBeHome = dog.status === 'missing' && !dog.pending;
  const advice = mayBeHome ? ` ${t('missing.withdraw.ifHome', { name: dog.name ?? '' })}` : '';
  return (
    <Dialog
      title={t('missing.withdraw.title')}
      body={t('missing.withdraw.body') + advice}
      actions={[
        { look: 'missing', label: t('missing.withdraw.confirm'), busy: isPending, onPress: mutate },
      ]}
      error={error}
      onClose={onClose}
    />
  );
}
