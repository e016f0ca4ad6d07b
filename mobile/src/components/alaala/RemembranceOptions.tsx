import type { Profile } from '@kapitaso/contract/dogs';
import type { Remembrance } from '@kapitaso/contract/memorials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PostOptions } from '@/components/reports/PostOptions';
import { Dialog } from '@/components/ui/Dialog';
import { useRemembranceDeletion } from '@/hooks/alaala/useRemembrances';

interface RemembranceOptionsProps {
  dog: Profile;
  remembrance: Remembrance;
  onClose: () => void;
}

export function RemembranceOptions({
  dog,
  remembrance: { id, mine },
  onClose,
}: RemembranceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useRemembranceDeletion(dog.id, id);
  if (!mine) return <PostOptions dog={dog} post={{ messageId: id }} onClose={onClose} />;
  const onPress = (): void => deletion.mutate(undefined, { onSuccess: onClose });
  return (
    <Dialog
      title={t('alaala.remembrances.deleteTitle')}
      body={t('alaala.remembrances.deleteBody')}
      actions={[{ look: 'missing', label: t('common.delete'), busy: deletion.isPending, onPress }]}
      error={deletion.error}
      onClose={onClose}
    />
  );
}
