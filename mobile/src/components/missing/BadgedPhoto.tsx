import type { Dog } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { themedStyles, usePalette } from '@/design/theme';
import { corner, shadow, space, tones, type Tone } from '@/design/tokens';

interface BadgedPhotoProps {
  dog: Dog;
  side: number;
  icon: IconName;
  tone: Tone;
}

/** The pet's photo in a ring, with a badge for the news about them. */
export function BadgedPhoto({ dog, side, icon, tone }: BadgedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = usePalette();
  return (
    <View style={styles.ring}>
      <Photo
        photo={dog.photoKeys[0]}
        size="card"
        label={t('dog.photoOf', { name: dog.name ?? '' })}
        style={{ width: side, height: side, borderRadius: corner.pill }}
      />
      <View style={[styles.badge, { backgroundColor: colours[tones[tone].ink] }]}>
        <Icon name={icon} size={Math.max(20, side / 7)} colour="onFill" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  ring: {
    alignSelf: 'center',
    padding: 6,
    borderRadius: corner.pill,
    backgroundColor: colours.card,
    boxShadow: shadow.card,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: space.sm,
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: colours.card,
  },
}));
