import type { DogStatus } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/design/tokens';

export const STATUS_TONES: Record<DogStatus, Tone> = {
  active: 'primary',
  missing: 'missing',
  found: 'good',
  deceased: 'neutral',
  hidden: 'neutral',
};

export function StatusPill({ status }: { status: DogStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill solid tone={STATUS_TONES[status]} label={t(`dog.status.${status}`)} />;
}

export function PendingPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="accent" icon="time" label={t('common.pending')} />;
}
