import { farewellDraftKey } from '@/domain/memorials';
import type { PetDetails, PetFarewell, PrivatePet } from '@/domain/pets';
import { newId } from '@/platform/ids';
import { askToKeepStorage } from '@/platform/storage';
import { createDeviceStore } from '@/stores/deviceStore';
import { discardDrafts, saveDraft } from '@/stores/drafts';

import { deleteRemindersOf } from './reminders';

export const NEW_PET_DRAFT = 'pet:new';

export const useOwnPetsStore = createDeviceStore<{ pets: PrivatePet[] }>({
  name: 'pets',
  version: 1,
  initial: { pets: [] },
});

/** Oldest first, with those that have passed away. */
export const useOwnPets = (): PrivatePet[] => useOwnPetsStore(({ pets }) => pets);

export const useOwnPet = (id: string | undefined): PrivatePet | undefined =>
  useOwnPetsStore(({ pets }) => pets.find((pet) => pet.id === id));

export const petOfReport = (reportId: string): PrivatePet | undefined =>
  useOwnPetsStore.getState().pets.find(({ publicDogId }) => publicDogId === reportId);

export function addPet(details: PetDetails): PrivatePet {
  const createdAt = new Date().toISOString();
  const pet = { ...details, id: newId(), publicDogId: null, farewell: null, createdAt };
  useOwnPetsStore.setState(({ pets }) => ({ pets: [...pets, pet] }));
  askToKeepStorage().catch(console.warn);
  return pet;
}

export function updatePet(id: string, change: Partial<PrivatePet>): void {
  useOwnPetsStore.setState(({ pets }) => ({
    pets: pets.map((pet) => (pet.id === id ? { ...pet, ...change } : pet)),
  }));
}

/** Moves a pet to Alaala, which silences its reminders. */
export function markPassedAway(id: string, told: Omit<PetFarewell, 'at'>): void {
  updatePet(id, { farewell: { ...told, at: new Date().toISOString() } });
}

/** The story is kept as a draft. */
export function undoPassing({ id, farewell }: PrivatePet): void {
  if (!farewell) return;
  saveDraft(farewellDraftKey(id), { story: farewell.story, passedOn: farewell.passedOn });
  updatePet(id, { farewell: null });
}

/** Its reminders and drafts go with it. */
export function deletePet(id: string): void {
  useOwnPetsStore.setState(({ pets }) => ({ pets: pets.filter((pet) => pet.id !== id) }));
  deleteRemindersOf(id);
  discardDrafts((key) => key.includes(id));
}

/** Drafts about one's own pets stay, as the pets do. */
export function discardPublicDrafts(): void {
  const own = [NEW_PET_DRAFT, ...useOwnPetsStore.getState().pets.map(({ id }) => id)];
  discardDrafts((key) => !own.some((name) => key.includes(name)));
}
