import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySheetHost } from '@/components/activity/EntrySheet';
import { Dialog } from '@/components/ui/Dialog';
import { useDismissal } from '@/hooks/missing/useMissingPet';

export function NotMyDogDialog({
  dog,
  activityId,
  onClose,
}: EntrySheetHost & { activityId: string }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDismissal(dog.id, activityId, onClose);
  return (
    <Dialog
      title={t('sighting.dismiss.title', { name: dog.name ?? '' })}
      body={t('sighting.dismiss.body')}
      actions={[
        { look: 'missing', label: t('sighting.dismiss.confirm'), busy: isPending, onPress: mutate },
      ]}
      error={error}
      onClose={onClose}
    />
  );
}
