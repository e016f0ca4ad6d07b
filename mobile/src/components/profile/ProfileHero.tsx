import type { Profile } from '@kapitaso/contract/dogs';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DogPhotoViewer } from '@/components/dog/DogPhotoViewer';
import { Pager } from '@/components/ui/Pager';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brand, space } from '@/design/tokens';

export function ProfileHero({ dog, height }: { dog: Profile; height: number }): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);
  const photos = [...new Set([...dog.photoKeys, ...dog.recentPhotoKeys])];
  const total = photos.length;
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
      <LinearGradient
        colors={[brand.clear, brand.scrim, brand.photoShade]}
        locations={[0, 0.6, 1]}
        style={styles.foot}
      >
        <Text role="heading" variant={dog.name ? 'title' : 'heading'} colour="onPhoto">
          {dog.name ?? t('dog.unnamedVote')}
        </Text>
        <Row align="flex-end">
          <Row wrap fill gap="xs">
            {traits.map((trait) =>
              trait ? <Pill key={trait} tone="primary" label={trait} /> : null,
            )}
          </Row>
          {total > 1 && (
            <Pill
              icon="images"
              label={t('form.counter', { used: Math.min(index + 1, total), limit: total })}
            />
          )}
        </Row>
      </LinearGradient>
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
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    padding: space.lg,
    paddingTop: 2 * space.xxl,
    pointerEvents: 'none',
  },
});
