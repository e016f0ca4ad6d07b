import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import type { TrailStop } from '@/domain/trail';

interface WholeTrailSheetProps {
  stops: TrailStop[];
  rowOf: (stop: TrailStop) => ReactElement;
  onClose: () => void;
  children: ReactNode;
}

export function WholeTrailSheet({
  stops,
  rowOf,
  onClose,
  children,
}: WholeTrailSheetProps): ReactElement {
  const { t } = useTranslation();
  const newestFirst = useMemo(() => [...stops].reverse(), [stops]);
  const isWhole = newestFirst[0]?.number === stops.length;
  return (
    <Sheet tall title={t('sighting.trail.title')} onClose={onClose}>
      <FlashList
        tabIndex={0}
        data={newestFirst}
        keyExtractor={({ activityId }) => activityId ?? 'start'}
        renderItem={({ item }) => rowOf(item)}
        ListFooterComponent={
          isWhole ? null : (
            <Text variant="caption" colour="muted" centred style={{ padding: space.lg }}>
              {t('sighting.trail.older')}
            </Text>
          )
        }
      />
      {children}
    </Sheet>
  );
}
