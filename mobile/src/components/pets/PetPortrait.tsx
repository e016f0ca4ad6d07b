import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { PhotoCaption } from '@/components/ui/PhotoCaption';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/design/tokens';
import type { PrivatePet } from '@/domain/pets';

import { PetAvatar } from './PetAvatar';

/** Leaves room for the first reminder on a small phone. */
const SHARE_OF_WINDOW = 0.36;

function NameAndTraits({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const coat = pet.colours.map((colour) => t(`dog.colours.${colour}`)).join(', ');
  return (
    <>
      <Text
        role="heading"
        variant={pet.name.length > 20 ? 'heading' : 'title'}
        colour={pet.photo ? 'onPhoto' : 'text'}
      >
        {pet.name}
      </Text>
      <Row wrap gap="xs">
        {pet.sex !== 'unknown' && <Pill tone="primary" label={t(`dog.sex.${pet.sex}`)} />}
        {coat ? <Pill tone="primary" label={coat} /> : null}
        <Pill icon="lock-closed" label={t('pets.private')} />
      </Row>
    </>
  );
}

interface PetPortraitProps {
  pet: PrivatePet;
  onAddPhoto: () => void;
}

export function PetPortrait({ pet, onAddPhoto }: PetPortraitProps): ReactElement {
  const { t } = useTranslation();
  const height = Math.min(useWindowDimensions().height * SHARE_OF_WINDOW, size.column);
  const [viewing, setViewing] = useState(false);

  if (!pet.photo)
    return (
      <Card gap="md" pad="lg">
        <Row gap="lg">
          <PetAvatar photo={null} side={size.photoTile} />
          <Column fill gap="sm">
            <NameAndTraits pet={pet} />
          </Column>
        </Row>
        <Button
          small
          look="secondary"
          icon="camera"
          label={t('pets.addPhoto')}
          onPress={onAddPhoto}
        />
      </Card>
    );

  return (
    <Card>
      <Touchable aria-label={t('dog.photoOf', { name: pet.name })} onPress={() => setViewing(true)}>
        <Photo photo={pet.photo} size="card" style={{ height }} />
      </Touchable>
      <PhotoCaption>
        <NameAndTraits pet={pet} />
      </PhotoCaption>
      {viewing && (
        <PhotoViewer photos={[pet.photo]} startAt={0} onClose={() => setViewing(false)} />
      )}
    </Card>
  );
}
