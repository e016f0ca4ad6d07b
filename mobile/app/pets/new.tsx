import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/components/deferred/deferred';
import { addPet } from '@/stores/private/pets';

const PetEditor = deferred('PetEditor');

export default function AddPetRoute(): ReactElement {
  return <PetEditor onSave={(details) => router.replace(`/pets/${addPet(details).id}`)} />;
}
