import type { PhotoSize } from '@kapitaso/contract/vocabulary';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/design/theme';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { useIsOnline } from '@/stores/connection';

import { Icon } from './Icon';

interface PhotoProps {
  /** A server key or a device photo. */
  photo: string | null | undefined;
  /** Leave it out for the full picture. */
  size?: PhotoSize;
  /** Leave it out where the text beside the photo says it all. */
  label?: string;
  /** For photos that need the viewer's token. */
  guarded?: boolean;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  photo,
  size,
  label,
  guarded = false,
  fit = 'cover',
  style,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const source = usePhotoSource(photo, size, guarded);
  // A photo that failed is tried again when the connection changes.
  const attempt = `${source?.uri} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      <Icon name="paw" size={28} colour="border" />
      {source && attempt !== failedAttempt && (
        <Image
          source={source}
          alt={label}
          accessibilityLabel={label}
          recyclingKey={photo}
          contentFit={fit}
          cachePolicy={guarded ? 'memory' : 'memory-disk'}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.well,
  },
}));
