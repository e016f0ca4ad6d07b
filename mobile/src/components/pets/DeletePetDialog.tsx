import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { PrivatePet } from '@/domain/pets';
import { showToast } from '@/platform/toast';
import { deletePet } from '@/stores/private/pets';

interface DeletePetDialogProps {
  pet: PrivatePet;
  onClose: () => void;
}

export function DeletePetDialog({ pet, onClose }: DeletePetDialogProps): ReactElement {
  const { t } = useTranslation();

  function deleteAndLeave(): void {
    onClose();
    router.dismissTo('/pets');
    deletePet(pet.id);
    showToast({ message: t('pets.deleted', { name: pet.name }) });
  }

  return (
    <Dialog
      title={t('pets.deleteTitle', { name: pet.name })}
      body={t('pets.deleteBody')}
      actions={[{ look: 'missing', label: t('common.delete'), onPress: deleteAndLeave }]}
      onClose={onClose}
    />
  );
}
