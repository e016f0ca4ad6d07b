import type { Dog } from '@kapitaso/contract/dogs';
import { useState } from 'react';

import { BLANK_TAG, tagFormSchema, type Tag, type TagDraft } from '@/domain/forms/tagForm';
import type { Objection } from '@/domain/outbox/items';
import { pinOf, withPlace } from '@/domain/place';
import { postWithThanks } from '@/hooks/outbox/posting';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { i18n } from '@/i18n/setup';
import { newId } from '@/platform/ids';
import { carryOver } from '@/services/outbox/sender';
import { useRefusedDog } from '@/stores/outbox';

/** The dog that a tag ended up on: a new one, or one that was already known. */
export type Tagged = Pick<Dog, 'id' | 'name'>;

/** Tags a stray, with or without a signal. */
function tagStray({ place, ...details }: Tag, id: string): Tagged {
  const name = details.name ?? null;
  const body = { ...details, ...pinOf(place), clientId: id, at: new Date().toISOString() };
  postWithThanks(
    { kind: 'dog', dogId: id, dogName: name, body, barangay: place.barangay },
    { message: i18n.t('tagging.tagged') },
  );
  return { id, name };
}

interface TagFormState extends DraftForm<TagDraft, Tag> {
  draftKey: string;
  /** Why the tag being mended was refused. */
  objection: Objection | null;
  post: (tag: Tag) => Tagged;
  settle: (dog: Tagged) => void;
}

/** A refused tag is mended in a draft of its own, which leaves a tag in progress as it is. */
export function useTagForm(refusedId: string | undefined): TagFormState {
  const [refused] = useState(useRefusedDog(refusedId));
  const draftKey = refused ? `tag:${refused.id}` : 'tag';
  const form = useDraftForm(
    draftKey,
    tagFormSchema,
    refused ? { ...BLANK_TAG, ...withPlace(refused.body, refused.barangay) } : BLANK_TAG,
  );
  return {
    ...form,
    draftKey,
    objection: refused?.objection ?? null,
    // The server kept nothing of a refused tag, so its id, and any open screen of it, still serve.
    post: (tag) => tagStray(tag, refused?.id ?? newId()),
    settle: ({ id, name }) => {
      form.discardDraft();
      if (refused) carryOver(refused.id, { dogId: id, dogName: name });
    },
  };
}
