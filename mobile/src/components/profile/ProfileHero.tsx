import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { DogPhotoViewer } from '@/components/dog/DogPhotoViewer';
import { Pager } from '@/components/ui/Pager';
import { Photo } from '@/components/ui/Photo';
import { PhotoArrows } from '@/components/ui/PhotoArrows';
import { PhotoCaption } from '@/components/ui/PhotoCaption';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const HAS_MOUSE = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

export function ProfileHero({ dog, height }: { dog: Profile; height: number }): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const photos = [...new Set([...dog.photoKeys, ...dog.recentPhotoKeys])];
  const total = photos.length;
  const name = dog.name ?? t('dog.unnamedVote');
  const traits = [
    dog.sex !== 'unknown' && t(`dog.sex.${dog.sex}`),
    dog.colours.map((colour) => t(`dog.colours.${colour}`)).join(', '),
    dog.temperament && dog.temperament !== 'unknown' && t(`dog.temperament.${dog.temperament}`),
  ];

  return (
    <View style={{ height }}>
      <Pager
        index={index}
        onChange={setIndex}
        pages={photos.map((photo, at) => (
          <Touchable
            key={photo}
            aria-label={t('photos.numbered', { number: at + 1, total })}
            onPress={() => setViewing(true)}
            style={styles.fill}
          >
            <Photo photo={photo} size="card" style={styles.fill} />
          </Touchable>
        ))}
      />
      <PhotoCaption>
        <Row align="flex-end">
          <Text
            role="heading"
            variant={name.length > 16 ? 'heading' : 'title'}
            colour="onPhoto"
            fill
          >
            {name}
          </Text>
          {total > 1 && (
            <Pill
              icon="images"
              label={t('form.counter', { used: Math.min(index + 1, total), limit: total })}
            />
          )}
        </Row>
        <Row wrap gap="xs">
          {traits.map((trait) =>
            trait ? <Pill key={trait} tone="primary" label={trait} /> : null,
          )}
        </Row>
      </PhotoCaption>
      {HAS_MOUSE && (
        <PhotoArrows index={index} total={total} onChange={setIndex} style={styles.arrows} />
      )}
      {viewing && (
        <DogPhotoViewer
          dogId={dog.id}
          photos={photos}
          startAt={index}
          onClose={() => setViewing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  arrows: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
