import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ChangeHomeButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      small
      look="quiet"
      label={t('common.change')}
      aria-label={t('feed.changeHome')}
      onPress={onPress}
    />
  );
}
