import type { GalleryPhoto } from '@kapitaso/contract/dogs';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DogPhotoViewer } from '@/components/dog/DogPhotoViewer';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { shadow, space } from '@/design/tokens';
import { useGallery } from '@/hooks/alaala/useMemorial';
import { useTimeWords } from '@/hooks/useTimeWords';

import { Passage } from './Passage';
import { Shelf } from './Shelf';

const PRINT_SIDE = 124;

/** Every public photo, oldest first, laid out like prints from an album. */
export function Gallery({ dogId }: { dogId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date } = useTimeWords();
  const { photos, query } = useGallery(dogId);
  const [viewing, setViewing] = useState<number | null>(null);
  if (photos.length === 0) return null;

  const print = ({ item, index }: { item: GalleryPhoto; index: number }): ReactElement => (
    <Touchable
      aria-label={t('alaala.galleryPhoto', { number: index + 1, date: date(item.at) })}
      onPress={() => setViewing(index)}
      style={[styles.print, { transform: [{ rotate: index % 2 ? '1.5deg' : '-1.5deg' }] }]}
    >
      <Photo photo={item.key} size="card" style={styles.photo} />
      <Text variant="caption" colour="muted" centred style={styles.caption}>
        {date(item.at)}
      </Text>
    </Touchable>
  );

  return (
    <Passage title={t('alaala.gallery')}>
      {photos.length > 2 ? (
        <Shelf query={query} data={photos} keyExtractor={({ key }) => key} renderItem={print} />
      ) : (
        <Row gap="md" style={styles.few}>
          {photos.map((item, index) => (
            <Fragment key={item.key}>{print({ item, index })}</Fragment>
          ))}
        </Row>
      )}
      {viewing !== null && (
        <DogPhotoViewer
          dogId={dogId}
          photos={photos.map(({ key }) => key)}
          startAt={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </Passage>
  );
}

const useStyles = themedStyles((colours) => ({
  few: { justifyContent: 'center' },
  print: {
    marginVertical: space.sm,
    padding: space.sm,
    gap: space.sm,
    borderRadius: space.xs,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    boxShadow: shadow.card,
  },
  photo: { width: PRINT_SIDE, height: PRINT_SIDE, borderRadius: 2 },
  caption: { width: PRINT_SIDE },
}));
