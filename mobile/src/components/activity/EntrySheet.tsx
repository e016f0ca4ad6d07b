import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { PhotosField } from '@/components/form/PhotosField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEntryActions, type NewEntry } from '@/hooks/activity/useEntryActions';
import { useDraftForm } from '@/hooks/useDraftForm';

export interface EntrySheetHost {
  dog: Dog;
  onClose: () => void;
}

type EntryDraft = { type: string; photoKeys: string[] };

interface EntrySheetProps<Draft extends EntryDraft> extends EntrySheetHost {
  title: string;
  schema: z.ZodType<NewEntry, Draft>;
  blank: NoInfer<Draft>;
  /** The fields above the photo. */
  children: (control: Control<Draft, unknown, NewEntry>) => ReactNode;
}

/** A sheet that logs one entry on a dog. Closing it keeps the draft. */
export function EntrySheet<Draft extends EntryDraft>({
  dog,
  onClose,
  title,
  schema,
  blank,
  children,
}: EntrySheetProps<Draft>): ReactElement {
  const { t } = useTranslation();
  const draftKey = `${blank.type}:${dog.id}`;
  const { control, submitOnce } = useDraftForm(draftKey, schema, blank);
  const { log } = useEntryActions(dog);
  const save = submitOnce((entry) => {
    log(entry);
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {children(control)}
      <PhotosField
        control={control}
        name={'photoKeys' as FieldPath<Draft>}
        draftKey={draftKey}
        most={1}
        optional
      />
    </Sheet>
  );
}
