import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PetEditor } from '@/components/pets/PetEditor';
import { addPet } from '@/stores/private/pets';

export default function AddPetRoute(): ReactElement {
  return <PetEditor onSave={(details) => router.replace(`/pets/${addPet(details).id}`)} />;
}
