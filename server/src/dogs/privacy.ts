import { maskContacts } from '@kapitaso/contract/contactMask';
import type { DogKind } from '@kapitaso/contract/vocabulary';

import type { Caller } from '../accounts/callers';

// Nothing on a missing pet may lead to a person, even after it is found or has died.

interface OfKind {
  kind: DogKind;
}

/** The form in which a text about this dog is stored. */
export function publicText<Text extends string | null | undefined>(
  { kind }: OfKind,
  text: Text,
): Text | string {
  return kind === 'missingPet' && text ? maskContacts(text) : text;
}

export function shownAuthor({ kind }: OfKind, displayName: string | null): string | null {
  return kind === 'missingPet' ? null : displayName;
}

/** On a missing pet nobody is muted: a post that vanished would give its author away. */
export function mutedOn({ kind }: OfKind, viewer: Caller | null): string[] {
  return viewer && kind !== 'missingPet' ? viewer.mutedIds : [];
}

export function isMuted(dog: OfKind, viewer: Caller | null, authorId: string | null): boolean {
  return authorId !== null && mutedOn(dog, viewer).includes(authorId);
}
