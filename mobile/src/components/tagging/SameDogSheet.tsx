import type { Dog } from '@kapitaso/contract/dogs';
import { cleanText, foldText } from '@kapitaso/contract/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/form/DogFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { noteOnlySchema } from '@/domain/forms/entryForms';
import type { TagDraft } from '@/domain/forms/tagForm';
import type { Place } from '@/domain/place';
import { useEntryActions } from '@/hooks/activity/useEntryActions';
import { sendSighting } from '@/hooks/missing/useSightingReceipt';
import { useDraftForm } from '@/hooks/useDraftForm';

interface SameDogSheetProps {
  dog: Dog;
  draft: TagDraft;
  place: Place;
  onMerged: () => void;
  onClose: () => void;
}

const BY_KIND = {
  stray: { explanation: 'tagging.sameStray', action: 'tagging.addToProfile' },
  missingPet: { explanation: 'tagging.sameMissing', action: 'tagging.sendSighting' },
} as const;

/** Turns a tag into an entry on a dog already known. A typed name and marks join the note. */
export function SameDogSheet({
  dog,
  draft,
  place,
  onMerged,
  onClose,
}: SameDogSheetProps): ReactElement {
  const { t } = useTranslation();
  const { explanation, action } = BY_KIND[dog.kind];
  const [note, name, marks] = [draft.note, draft.name, draft.marks].map((typed) =>
    cleanText(typed ?? ''),
  );
  const lines = [
    note,
    name && foldText(name) !== foldText(dog.name ?? '') && t('tagging.alsoCalled', { name }),
    marks && t('tagging.marksLine', { marks }),
  ];
  const { control, submitOnce } = useDraftForm(null, noteOnlySchema, {
    note: lines.filter(Boolean).join('\n'),
  });
  const { log } = useEntryActions(dog);

  const submit = submitOnce((entry) => {
    const seen = { ...entry, place, photoKeys: draft.photoKeys };
    if (dog.kind === 'stray') log({ ...seen, type: 'tagNote', conditions: draft.conditions });
    else sendSighting(dog, { ...seen, at: new Date().toISOString(), withMe: false });
    onClose();
    onMerged();
  });

  return (
    <Sheet
      title={t('tagging.sameDogAs', { name: dog.name ?? t('dog.unnamed') })}
      onClose={onClose}
      footer={<Button label={t(action)} onPress={submit} />}
    >
      <Notice text={t(explanation)} />
      <NoteField
        control={control}
        name="note"
        optional
        hint={dog.kind === 'missingPet' ? t('sighting.maskHint') : undefined}
      />
    </Sheet>
  );
}
