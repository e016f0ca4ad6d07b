import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySheetHost } from '@/components/activity/EntrySheet';
import { Dialog } from '@/components/ui/Dialog';
import { useMarkFound } from '@/hooks/missing/useMissingPet';

export function FoundDialog({ dog, onClose }: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMarkFound(dog.id, () => {
    onClose();
    router.push(`/dogs/${dog.id}/found`);
  });
  return (
    <Dialog
      title={t('missing.found.ask', { name: dog.name ?? '' })}
      body={t('missing.found.askBody')}
      actions={[
        { look: 'good', label: t('missing.found.confirm'), busy: isPending, onPress: mutate },
      ]}
      error={error}
      onClose={onClose}
    />
  );
}
