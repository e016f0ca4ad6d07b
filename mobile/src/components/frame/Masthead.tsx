import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size } from '@/design/tokens';

const NARROWEST = 300;

/** The mark and the tagline, in the margin of a wide window. */
export function Masthead(): ReactElement | null {
  const { t } = useTranslation();
  const width = (useWindowDimensions().width - size.column) / 2;
  if (width < NARROWEST) return null;
  return (
    <Column
      aria-hidden
      gap="sm"
      align="center"
      style={{ position: 'absolute', left: 0, width, height: '100%', justifyContent: 'center' }}
    >
      <Logo side={96} />
      <Text variant="title" colour="primary">
        {t('common.appName')}
      </Text>
      <Text variant="prose" colour="muted">
        {t('common.tagline')}
      </Text>
    </Column>
  );
}
