import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { brand, size, space } from '@/design/tokens';
import { useGoBack } from '@/hooks/useGoBack';

import { usePageTitle } from './usePageTitle';

/** The band under the status bar. `clear` lets a photo show through it. */
export function TopBand({
  clear,
  children,
}: {
  clear?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      gap="xs"
      style={[
        styles.band,
        clear && styles.clear,
        { paddingTop: top, minHeight: top + size.topBar },
      ]}
    >
      {children}
    </Row>
  );
}

export interface TopBarProps {
  title: string;
  /** Where Back leads when the screen was opened straight from a link. */
  backTo?: Href;
  /** For a screen with steps of its own. */
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, backTo, onBack, action }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(backTo);
  usePageTitle(title);
  return (
    <TopBand>
      <IconButton
        look="solid"
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <Text
        role="heading"
        variant={title.length > 17 ? 'subheading' : 'heading'}
        numberOfLines={2}
        centred
        fill
      >
        {title}
      </Text>
      <Row style={{ minWidth: size.touch }}>{action}</Row>
    </TopBand>
  );
}

const useStyles = themedStyles((colours) => ({
  band: {
    paddingHorizontal: space.md,
    backgroundColor: colours.card,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  clear: {
    backgroundColor: brand.clear,
    borderBottomColor: brand.clear,
    pointerEvents: 'box-none',
  },
}));
