import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportFate } from '@/components/missing/owner/useReportFate';
import { Dialog } from '@/components/ui/Dialog';
import type { PrivatePet } from '@/domain/pets';
import { showToast } from '@/platform/toast';
import { deletePet } from '@/stores/private/pets';

interface DeletePetDialogProps {
  pet: PrivatePet;
  leaveTo?: Href;
  onClose: () => void;
}

export function DeletePetDialog({
  pet,
  leaveTo = '/pets',
  onClose,
}: DeletePetDialogProps): ReactElement {
  const { t } = useTranslation();
  const { settle, question } = useReportFate(pet);

  function deleteAndLeave(): void {
    onClose();
    router.dismissTo(leaveTo);
    deletePet(pet.id);
    showToast({ message: t('pets.deleted', { name: pet.name }) });
  }

  if (question) return question;
  return (
    <Dialog
      title={t('pets.deleteTitle', { name: pet.name })}
      body={t('pets.deleteBody')}
      actions={[
        { look: 'missing', label: t('common.delete'), onPress: () => settle(deleteAndLeave) },
      ]}
      onClose={onClose}
    />
  );
}
