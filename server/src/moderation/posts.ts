import type { PostReference } from '@kapitaso/contract/moderation';

import type { Caller } from '../accounts/callers';
import { canSee, removeEntry } from '../activity/editing';
import { selectEntry } from '../activity/queries';
import type { Context } from '../context';
import { setMilestone, type DogState } from '../dogs/queries';
import { removePhotoFromDog } from '../media/photos';
import { selectPhotoOnDog } from '../media/queries';
import { removeStory, selectStory } from '../memorials/queries';
import { emptyRemembrance, selectRemembrance } from '../memorials/remembranceQueries';
import { raiseAlert } from '../notifications/alerts';
import { Refusal } from '../refusal';

type PostKind = 'profile' | 'activity' | 'message' | 'photo' | 'story';

/** Anything that one person put on a dog, and that can be reported or removed. */
export interface Post {
  kind: PostKind;
  /** A photo's key; for a profile or a story, the dog's id. */
  id: string;
  createdBy: string | null;
  text?: string | null;
  photoKeys?: string[];
}

interface PostHandling {
  find(
    ctx: Context,
    id: string,
    dog: DogState,
    viewer: Caller,
  ): Promise<Omit<Post, 'kind' | 'id'> | undefined>;
  remove(tx: Context, post: Post, dog: DogState): Promise<void>;
}

export async function hideDog(tx: Context, dog: DogState): Promise<void> {
  if (dog.status === 'hidden') return;
  await setMilestone(tx.db, dog.id, 'hidden', tx.clock.now());
  await raiseAlert(tx, [dog.createdBy], dog.id, { kind: 'hidden', name: dog.name });
}

const HANDLING: Record<PostKind, PostHandling> = {
  profile: {
    find: async (_ctx, _id, { createdBy }) => ({ createdBy }),
    remove: (tx, _post, dog) => hideDog(tx, dog),
  },
  activity: {
    async find({ db }, id, dog, viewer) {
      const entry = await selectEntry(db, id);
      if (entry?.dogId !== dog.id || entry.deleted || !canSee(viewer, entry, dog)) return undefined;
      return { createdBy: entry.createdBy, text: entry.note, photoKeys: entry.photoKeys };
    },
    async remove(tx, { id }) {
      const entry = await selectEntry(tx.db, id);
      if (entry) await removeEntry(tx, entry);
    },
  },
  message: {
    async find({ db }, id, dog) {
      const remembrance = await selectRemembrance(db, id);
      return remembrance?.dogId === dog.id && remembrance.text ? remembrance : undefined;
    },
    remove: (tx, { id }) => emptyRemembrance(tx.db, id),
  },
  photo: {
    async find({ db }, key, dog, viewer) {
      const photo = await selectPhotoOnDog(db, dog.id, key, viewer.id);
      return photo && { ...photo, photoKeys: [key] };
    },
    remove: (tx, { id }, dog) => removePhotoFromDog(tx, dog.id, id),
  },
  story: {
    find: ({ db }, dogId) => selectStory(db, dogId),
    remove: (tx, { id, createdBy }) => removeStory(tx.db, id, createdBy),
  },
};

/** The narrowest thing that a reference names. */
function identify(reference: PostReference, dogId: string): Pick<Post, 'kind' | 'id'> {
  if (reference.photoKey) return { kind: 'photo', id: reference.photoKey };
  if (reference.activityId) return { kind: 'activity', id: reference.activityId };
  if (reference.messageId) return { kind: 'message', id: reference.messageId };
  return { kind: reference.story ? 'story' : 'profile', id: dogId };
}

export async function findPost(
  ctx: Context,
  viewer: Caller,
  dog: DogState,
  reference: PostReference,
): Promise<Post> {
  const { kind, id } = identify(reference, dog.id);
  const content = await HANDLING[kind].find(ctx, id, dog, viewer);
  // Not a 404, which would tell the app that the dog itself is gone.
  if (!content) throw new Refusal('invalid', 'This post is not on this dog, or not any more.');
  return { ...content, kind, id };
}

export function removePost(tx: Context, dog: DogState, post: Post): Promise<void> {
  return HANDLING[post.kind].remove(tx, post, dog);
}
