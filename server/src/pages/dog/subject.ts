import type { Profile } from '@kapitaso/contract/dogs';
import type { FullMemorial } from '@kapitaso/contract/memorials';

import type { Context } from '../../context';
import { readProfile } from '../../dogs/profile';
import { readMemorial } from '../../memorials/memorials';

/** Whom a shared page, its picture and its poster are about. */
export interface Subject {
  dog: Profile;
  memorial: FullMemorial | null;
}

/** Always read with no viewer, whatever token came: these are made to be passed on. */
export async function readSubject(ctx: Context, id: string): Promise<Subject> {
  const dog = await readProfile(ctx, null, id);
  return { dog, memorial: dog.status === 'deceased' ? await readMemorial(ctx, null, id) : null };
}
