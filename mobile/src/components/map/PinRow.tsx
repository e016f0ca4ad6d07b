import type { MapPin } from '@kapitaso/contract/map';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DogRow } from '@/components/dog/DogRow';
import { Fact } from '@/components/ui/Fact';
import type { MaybePending } from '@/domain/outbox/pending';
import { useTimeWords } from '@/hooks/useTimeWords';

interface PinRowProps {
  pin: MaybePending<MapPin>;
  onPress: () => void;
  trailing?: ReactNode;
}

function LatestNews({ pin }: Pick<PinRowProps, 'pin'>): ReactElement {
  const { t } = useTranslation();
  const ago = useTimeWords().ago(pin.at);
  if (pin.pending) return <Fact icon="time" colour="accentText" text={t('common.pending')} />;
  if (pin.status === 'missing')
    return <Fact icon="eye" colour="missing" text={t('dog.lastSeen', { ago })} />;
  return <Fact icon="time-outline" text={t('map.latestNews', { ago })} />;
}

export function PinRow({ pin, ...row }: PinRowProps): ReactElement {
  return (
    <DogRow dog={pin} photo={pin.photoKey} {...row}>
      <Fact icon="location-outline" text={pin.barangay} lines={1} />
      <LatestNews pin={pin} />
    </DogRow>
  );
}
