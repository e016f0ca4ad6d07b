import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { corner, size } from '@/design/tokens';

import { Photo } from './Photo';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface PhotoTilesProps {
  photos: string[];
  guarded?: boolean;
  onOpen: (index: number) => void;
}

export function PhotoTiles({ photos, guarded, onOpen }: PhotoTilesProps): ReactElement | null {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo}
          aria-label={t('photos.numbered', { number: index + 1, total: photos.length })}
          onPress={() => onOpen(index)}
        >
          <Photo
            photo={photo}
            size="thumb"
            guarded={guarded}
            style={{ width: size.photoTile, height: size.photoTile, borderRadius: corner.tile }}
          />
        </Touchable>
      ))}
    </Row>
  );
}
