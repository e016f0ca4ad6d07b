import type { NearbyDog } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogRow } from '@/components/dog/DogRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { TagDraft } from '@/domain/forms/tagForm';
import type { Place } from '@/domain/place';
import { distanceText } from '@/i18n/placeWords';

import { SameDogSheet } from './SameDogSheet';

const GROUPS = [
  {
    kind: 'missingPet',
    tone: 'missing',
    title: 'tagging.missingNearby',
    text: 'tagging.missingNearbyBody',
  },
  { kind: 'stray', tone: 'accent', title: 'tagging.nearby', text: 'tagging.nearbyBody' },
] as const;

interface PossibleMatchesProps {
  matches: NearbyDog[];
  place: Place;
  readDraft: () => TagDraft;
  onMerged: (dog: NearbyDog) => void;
}

/** The duplicate check. It only ever warns: the form can be sent whatever it shows. */
export function PossibleMatches({
  matches,
  place,
  readDraft,
  onMerged,
}: PossibleMatchesProps): ReactElement {
  const { t } = useTranslation();
  const [same, setSame] = useState<NearbyDog | null>(null);

  return (
    <>
      {GROUPS.filter(({ kind }) => matches.some((dog) => dog.kind === kind)).map(
        ({ kind, tone, title, text }) => (
          <Column key={kind} gap="sm">
            <Notice role="status" icon="search" tone={tone} title={t(title)} text={t(text)} />
            {matches
              .filter((dog) => dog.kind === kind)
              .map((dog) => (
                <DogRow
                  key={dog.id}
                  dog={dog}
                  photo={dog.photoKeys[0]}
                  onPress={() => router.push(`/dogs/${dog.id}`)}
                  trailing={
                    <Button
                      small
                      look="secondary"
                      label={t('tagging.sameDog')}
                      aria-label={t('tagging.sameDogAs', { name: dog.name ?? t('dog.unnamed') })}
                      onPress={() => setSame(dog)}
                    />
                  }
                >
                  <Text variant="caption" colour="muted">
                    {distanceText(t, dog.distanceM)}
                  </Text>
                </DogRow>
              ))}
          </Column>
        ),
      )}
      {same && (
        <SameDogSheet
          dog={same}
          draft={readDraft()}
          place={place}
          onMerged={() => onMerged(same)}
          onClose={() => setSame(null)}
        />
      )}
    </>
  );
}
