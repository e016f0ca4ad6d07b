import { bboxCentre } from '@kapitaso/contract/geo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { prefer, usePreferences } from '@/stores/preferences';

import { BarangayChooser } from './BarangayChooser';

export function HomeBarangaySheet({
  onChosen,
  onClose,
}: {
  onChosen?: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { lastArea, lastBarangay } = usePreferences();
  const near = useMemo(() => lastArea && bboxCentre(lastArea), [lastArea]);
  return (
    <Sheet tall title={t('feed.chooseHome')} onClose={onClose}>
      <BarangayChooser
        near={near}
        likely={lastBarangay ? [lastBarangay] : []}
        onChoose={(home) => {
          prefer({ home });
          onChosen?.();
          onClose();
        }}
      />
    </Sheet>
  );
}
