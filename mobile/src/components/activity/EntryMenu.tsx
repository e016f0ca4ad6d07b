import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotMyDogDialog } from '@/components/missing/owner/NotMyDogDialog';
import { PostOptions } from '@/components/reports/PostOptions';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Entry } from '@/domain/timeline';
import { useEntryActions } from '@/hooks/activity/useEntryActions';

import { EditNoteSheet } from './EditNoteSheet';

interface EntryMenuProps {
  dog: Profile;
  entry: Entry;
  onClose: () => void;
}

export function EntryMenu({ dog, entry, onClose }: EntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const { retract } = useEntryActions(dog);
  const [step, setStep] = useState<'menu' | 'edit' | 'delete' | 'dismiss'>('menu');

  if (step === 'dismiss')
    return <NotMyDogDialog dog={dog} activityId={entry.id} onClose={onClose} />;
  if (!entry.mine) {
    return (
      <PostOptions dog={dog} post={{ activityId: entry.id }} onClose={onClose}>
        {dog.mine && dog.kind === 'missingPet' && entry.type === 'sighting' && (
          <ListRow
            icon="close-circle"
            title={t('sighting.dismiss.action')}
            onPress={() => setStep('dismiss')}
          />
        )}
      </PostOptions>
    );
  }
  if (step === 'edit')
    return <EditNoteSheet entry={entry} masked={dog.kind === 'missingPet'} onClose={onClose} />;
  if (step === 'delete') {
    const onPress = (): void => {
      retract(entry.id);
      onClose();
    };
    return (
      <Dialog
        title={t('activity.deleteTitle')}
        body={t(entry.first ? 'activity.deleteFirstBody' : 'activity.deleteBody')}
        actions={[{ look: 'missing', label: t('common.delete'), onPress }]}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`activity.types.${entry.type}`)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('activity.editNote')}
          onPress={() => setStep('edit')}
        />
        {(!entry.first || entry.note !== null) && (
          <ListRow
            icon="trash-outline"
            tone="missing"
            title={t('common.delete')}
            onPress={() => setStep('delete')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
