import type { Dog } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogRow } from '@/components/dog/DogRow';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useLookAlikes } from '@/hooks/missing/useMissingPet';
import { useTimeWords } from '@/hooks/useTimeWords';
import { errorText } from '@/i18n/errorText';
import { distanceText } from '@/i18n/placeWords';

const FIRST_SHOWN = 3;

function Strays({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const { ago } = useTimeWords();
  const { data, error } = useLookAlikes(petId);
  const [shown, setShown] = useState(FIRST_SHOWN);

  if (!data) return error ? <Notice tone="neutral" text={errorText(error)} /> : <Spinner />;
  if (data.items.length === 0)
    return <Notice tone="neutral" icon="search" text={t('missing.lookAlikes.none')} />;
  const more = data.items.length - shown;
  return (
    <>
      {data.items.slice(0, shown).map((stray) => (
        <DogRow
          key={stray.id}
          dog={stray}
          photo={stray.photoKeys[0]}
          onPress={() => router.push(`/dogs/${stray.id}`)}
        >
          <Fact icon="location-outline" text={distanceText(t, stray.distanceM)} />
          <Fact
            icon="time-outline"
            text={t('missing.lookAlikes.tagged', { ago: ago(stray.createdAt) })}
          />
        </DogRow>
      ))}
      {more > 0 && (
        <Button
          small
          look="quiet"
          label={t('missing.showMore', { more })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </>
  );
}

export function LookAlikes({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('missing.lookAlikes.title')}>
      {dog.colours.length > 0 ? (
        <Strays petId={dog.id} />
      ) : (
        <RowGroup>
          <ListRow
            icon="color-palette"
            title={t('missing.lookAlikes.addColours')}
            subtitle={t('missing.lookAlikes.needColours', { name: dog.name ?? '' })}
            onPress={() => router.push(`/dogs/${dog.id}/correct`)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
