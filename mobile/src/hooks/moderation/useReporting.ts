import type { Dog } from '@kapitaso/contract/dogs';
import type { NewReport, PostReference } from '@kapitaso/contract/moderation';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { postWithThanks } from '@/hooks/outbox/posting';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { replies } from '@/services/cache/client';
import { muteAuthor } from '@/services/moderation';

export function useSendReport(dog: Dog): (report: Omit<NewReport, 'clientId'>) => void {
  const { t } = useTranslation();
  return (report) =>
    postWithThanks(
      { kind: 'report', dogId: dog.id, dogName: dog.name, body: { ...report, clientId: newId() } },
      { message: t('reports.thanks') },
    );
}

export function useMuteAuthor(dogId: string): UseMutationResult<void, Error, PostReference> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (post) => muteAuthor(dogId, post),
    onSuccess: () => {
      // Their posts may be on any dog.
      void replies.invalidateQueries();
      showToast({ message: t('reports.muted') });
    },
  });
}
