import allClear from '@assets/art/allClear.svg';
import homecoming from '@assets/art/homecoming.svg';
import inbox from '@assets/art/inbox.svg';
import lost from '@assets/art/lost.svg';
import mail from '@assets/art/mail.svg';
import offline from '@assets/art/offline.svg';
import pets from '@assets/art/pets.svg';
import remembrance from '@assets/art/remembrance.svg';
import street from '@assets/art/street.svg';
import welcome from '@assets/art/welcome.svg';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const PICTURES = {
  allClear,
  homecoming,
  inbox,
  lost,
  mail,
  offline,
  pets,
  remembrance,
  street,
  welcome,
};

export type PictureName = keyof typeof PICTURES;

interface IllustrationProps {
  name: PictureName;
  /** Or as large as the room that its parent has left. */
  width: number | 'fill';
}

export function Illustration({ name, width }: IllustrationProps): ReactElement {
  return (
    <View
      aria-hidden
      style={
        width === 'fill' ? { flexGrow: 1 } : { alignSelf: 'center', width, height: width * 0.75 }
      }
    >
      <Image source={PICTURES[name]} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}
