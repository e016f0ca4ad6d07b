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
import { View } from 'react-native';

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

export function Illustration({
  name,
  width = 220,
}: {
  name: PictureName;
  width?: number;
}): ReactElement {
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Image source={PICTURES[name]} contentFit="contain" style={{ width, height: width * 0.75 }} />
    </View>
  );
}
