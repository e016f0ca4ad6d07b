import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { corner, size, space } from '@/design/tokens';
import { usePhotoIntake } from '@/hooks/photos/usePhotoIntake';
import type { PhotoSource } from '@/platform/photos/picker';

import { Field, type Bound } from './Field';

const SOURCE_ICONS = { camera: 'camera', gallery: 'images' } as const;

interface PhotosFieldProps {
  /** The form's draft, to which a photo returns if Android ends the app behind the camera. */
  draftKey: string;
  most: number;
  optional?: boolean;
  hint?: string;
}

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
  draftKey,
  most,
  ...words
}: Bound<Values, Output> & PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { sources, busy, problem, take } = usePhotoIntake({ draftKey, field: name });
  const photos: string[] = value;
  const room = most - photos.length;

  async function add(source: PhotoSource): Promise<void> {
    const added = await take(source, room);
    if (added.length > 0) onChange([...photos, ...added]);
  }

  return (
    <Field
      {...words}
      label={t(most > 1 ? 'photos.label' : 'photos.labelOne')}
      counter={most > 1 ? { used: photos.length, limit: most } : undefined}
      error={problem ? t(`photos.problems.${problem}`, { most }) : fieldState.error?.message}
    >
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo} style={styles.tile}>
            <Photo
              photo={photo}
              size="thumb"
              label={t('photos.numbered', { number: index + 1, total: photos.length })}
              style={styles.photo}
            />
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              disabled={busy}
              onPress={() => onChange(photos.filter((other) => other !== photo))}
              style={styles.removeTarget}
            >
              <View style={styles.removeMark}>
                <Icon name="close" size={size.smallIcon} colour="onPhoto" />
              </View>
            </Touchable>
          </View>
        ))}
        {busy && (
          <View style={[styles.tile, styles.vacant]}>
            <Spinner />
          </View>
        )}
        {!busy &&
          room > 0 &&
          sources.map((source) => (
            <Touchable
              key={source}
              onPress={() => add(source)}
              style={[styles.tile, styles.vacant, photos.length === 0 && styles.wide]}
            >
              <Icon name={SOURCE_ICONS[source]} size={24} colour="primary" />
              <Text variant="badge" colour="primary">
                {t(`photos.${source}`)}
              </Text>
            </Touchable>
          ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  // Four fit in a row on the narrowest phone.
  tile: {
    width: '23%',
    maxWidth: size.photoTile,
    height: size.photoTile,
    borderRadius: corner.tile,
  },
  wide: { flexGrow: 1, maxWidth: '100%' },
  photo: { flex: 1, borderRadius: corner.tile },
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.outline,
    backgroundColor: colours.primarySoft,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeMark: { padding: space.xs, borderRadius: corner.pill, backgroundColor: colours.scrim },
}));
