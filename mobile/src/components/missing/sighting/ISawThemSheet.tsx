import { bboxAround } from '@kapitaso/contract/geo';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { EntrySheetHost } from '@/components/activity/EntrySheet';
import { NoteField } from '@/components/form/DogFields';
import { PhotosField } from '@/components/form/PhotosField';
import { PlaceField } from '@/components/form/PlaceField';
import { SeenAtField } from '@/components/missing/SeenAtField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { BLANK_SIGHTING, iSawThemSchema } from '@/domain/forms/missingForms';
import { sendSighting } from '@/hooks/missing/useSightingReceipt';
import { useDraftForm } from '@/hooks/useDraftForm';
import { prefer } from '@/stores/preferences';

import { WithMeField } from './WithMeField';

const SEARCH_RADIUS_M = 400;

export function ISawThemSheet({ dog, onClose }: EntrySheetHost): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const draftKey = `sighting:${dog.id}`;
  const { control, submitOnce } = useDraftForm(draftKey, iSawThemSchema, BLANK_SIGHTING);
  const withMe = useWatch({ control, name: 'withMe' });
  const { lat, lng } = dog;
  const name = dog.name ?? '';

  // Without a GPS fix, the pin's map then opens where the pet was last seen.
  useEffect(() => prefer({ lastArea: bboxAround({ lat, lng }, SEARCH_RADIUS_M) }), [lat, lng]);

  const send = (): Promise<unknown> =>
    submitOnce(
      (sighting) => {
        sendSighting(dog, sighting);
        onClose();
      },
      (errors) => (errors.place ?? errors.at) && scroller.current?.scrollTo({ y: 0 }),
    )();

  return (
    <Sheet
      title={t('sighting.title', { name })}
      onClose={onClose}
      scrollRef={scroller}
      footer={<Button icon="paper-plane" label={t('tagging.sendSighting')} onPress={send} />}
    >
      <PlaceField control={control} name="place" label={t('sighting.where')} />
      <SeenAtField control={control} name="at" label={t('sighting.when')} />
      <WithMeField control={control} name="withMe" petName={name} />
      <PhotosField control={control} name="photoKeys" draftKey={draftKey} most={1} optional />
      <NoteField
        control={control}
        name="note"
        optional
        hint={t('sighting.maskHint')}
        placeholder={t(withMe ? 'sighting.withMeExample' : 'sighting.noteExample')}
      />
    </Sheet>
  );
}
