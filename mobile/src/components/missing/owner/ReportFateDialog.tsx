import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { MaybePending } from '@/domain/outbox/pending';
import { useMarkFound, useWithdrawal } from '@/hooks/missing/useMissingPet';

interface ReportFateDialogProps {
  report: MaybePending<Dog>;
  /** The report is dealt with, so the pet may now leave the list. */
  onSettled: () => void;
  onClose: () => void;
}

/** Asks what becomes of an open report whose pet is about to leave My Aspins. */
export function ReportFateDialog({
  report,
  onSettled,
  onClose,
}: ReportFateDialogProps): ReactElement {
  const { t } = useTranslation();
  const finding = useMarkFound(report.id, onSettled);
  const withdrawal = useWithdrawal(report, onSettled);
  const disabled = finding.isPending || withdrawal.isPending;
  const isPublic = report.status === 'missing' && !report.pending;
  const choices: (ButtonProps | false)[] = [
    { look: 'secondary', label: t('missing.own.keep'), onPress: onSettled },
    isPublic && {
      look: 'secondary',
      label: t('missing.found.action'),
      busy: finding.isPending,
      onPress: finding.mutate,
    },
    {
      look: 'destructive',
      label: t('missing.withdraw.action'),
      busy: withdrawal.isPending,
      onPress: withdrawal.mutate,
    },
  ];
  return (
    <Dialog
      title={t('missing.own.fateTitle')}
      body={t('missing.own.fateBody', { name: report.name ?? '' })}
      actions={choices.flatMap((choice) => (choice ? { ...choice, disabled } : []))}
      error={finding.error ?? withdrawal.error}
      onClose={onClose}
    />
  );
}
