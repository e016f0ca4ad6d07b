import type { DogStatus } from '@kapitaso/contract/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/design/theme';
import { corner, size, space, tones } from '@/design/tokens';

import { STATUS_TONES } from './StatusPill';

interface DogRowProps {
  dog: { name: string | null; status: DogStatus };
  photo: string | null | undefined;
  onPress: () => void;
  /** A control of its own, in place of the chevron. */
  trailing?: ReactNode;
  /** The lines under the name. */
  children: ReactNode;
}

/** A dog in a compact list: status stripe, thumbnail, name and a line or two. */
export function DogRow({
  dog: { name, status },
  photo,
  onPress,
  trailing,
  children,
}: DogRowProps): ReactElement {
  const { t } = useTranslation();
  const { ink } = tones[STATUS_TONES[status]];
  return (
    <Card align="center" style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: usePalette()[ink] }]} />
      <Touchable onPress={onPress} style={styles.body}>
        <Photo photo={photo} size="thumb" guarded={status === 'hidden'} style={styles.thumbnail} />
        <Column fill style={{ gap: 2 }}>
          {status !== 'active' && (
            <Text variant="overline" colour={ink}>
              {t(`dog.status.${status}`)}
            </Text>
          )}
          <Text variant="subheading" numberOfLines={2}>
            {name ?? t('dog.unnamed')}
          </Text>
          {children}
        </Column>
        {!trailing && <Icon name="chevron-forward" size={18} colour="muted" />}
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingRight: space.sm },
  stripe: { width: 4, alignSelf: 'stretch' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  thumbnail: { width: size.thumbnail, height: size.thumbnail, borderRadius: corner.tile },
});
