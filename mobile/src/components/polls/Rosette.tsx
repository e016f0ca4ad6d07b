import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { themedStyles } from '@/design/theme';
import { corner, size } from '@/design/tokens';

export function Rosette({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={useStyles().rosette}>
      <Icon name={icon} size={24} colour="onAccent" />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  rosette: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: colours.accent,
  },
}));
