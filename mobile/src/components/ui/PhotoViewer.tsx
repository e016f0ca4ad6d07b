import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brand } from '@/design/tokens';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Pager } from './Pager';
import { Photo } from './Photo';
import { PhotoArrows } from './PhotoArrows';
import { Row } from './Stack';
import { Text } from './Text';

interface PhotoViewerProps {
  photos: string[];
  startAt: number;
  guarded?: boolean;
  onReport?: (photo: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  startAt,
  guarded,
  onReport,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  const total = photos.length;
  const shown = photos[index];
  const labelOf = (at: number): string => t('photos.numbered', { number: at + 1, total });

  return (
    <Overlay
      label={t('photos.label')}
      onClose={onClose}
      style={{ backgroundColor: brand.black, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <Row pad="sm" style={{ justifyContent: 'space-between' }}>
        <IconButton look="overPhoto" icon="close" label={t('common.close')} onPress={onClose} />
        {onReport && shown ? (
          <IconButton
            look="overPhoto"
            icon="flag-outline"
            label={t('photos.report')}
            onPress={() => {
              onClose();
              onReport(shown);
            }}
          />
        ) : null}
      </Row>
      <Pager
        index={index}
        onChange={setIndex}
        pages={photos.map((photo, at) => (
          <Photo
            key={photo}
            photo={photo}
            label={labelOf(at)}
            guarded={guarded}
            fit="contain"
            style={{ flex: 1, backgroundColor: brand.black }}
          />
        ))}
      />
      <PhotoArrows index={index} total={total} onChange={setIndex}>
        <Text variant="label" colour="onPhoto">
          {labelOf(index)}
        </Text>
      </PhotoArrows>
    </Overlay>
  );
}
