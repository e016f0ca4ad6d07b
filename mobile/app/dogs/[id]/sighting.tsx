import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

/** Where a shared page's "I saw them" leads: the profile, with the form open over it. */
export default function SightingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/dogs/[id]', params: { id, sighting: 'new' } }} />;
}
