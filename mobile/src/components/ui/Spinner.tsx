import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/design/theme';
import type { ColourName } from '@/design/tokens';

export function Spinner({
  colour = 'primary',
  ...rest
}: {
  colour?: ColourName;
  'aria-hidden'?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator color={usePalette()[colour]} aria-label={t('common.loading')} {...rest} />
  );
}
