import type { Point } from '@kapitaso/contract/geo';
import type { Barangay } from '@kapitaso/contract/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/ui/Placeholder';
import { Sheet } from '@/components/ui/Sheet';
import type { Place } from '@/domain/place';
import { useBarangaySuggestions } from '@/hooks/place/useBarangaySuggestions';
import { useCoalesced } from '@/hooks/useCoalesced';
import { prefer, usePreferences } from '@/stores/preferences';

import { BarangayChooser } from './BarangayChooser';
import { PinStep } from './PinStep';

export type PlaceStep = 'pin' | 'barangay';

/** The list waits this long for the server's suggestions, which would shift its rows. */
const SUGGESTION_WAIT_MS = 1500;

interface PlaceSheetProps {
  firstStep: PlaceStep;
  earlier: Place | null;
  onDone: (place: Place) => void;
  onClose: () => void;
}

/** Confirms a pin, and asks for its barangay unless a boundary names it. */
export function PlaceSheet({ firstStep, earlier, onDone, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { home, lastBarangay } = usePreferences();
  const suggestions = useBarangaySuggestions();
  const [pin, setPin] = useState<Point | null>(firstStep === 'barangay' ? earlier : null);
  const [waitedEnough, setWaitedEnough] = useState(false);
  const afterWaiting = useCoalesced(SUGGESTION_WAIT_MS);

  function finish({ lat, lng }: Point, barangay: Barangay): void {
    prefer({ lastBarangay: barangay });
    onDone({ lat, lng, barangay });
  }

  function confirmPin(confirmed: Point): void {
    setPin(confirmed);
    afterWaiting(() => setWaitedEnough(true));
    suggestions.mutate(confirmed, { onSuccess: ({ match }) => match && finish(confirmed, match) });
  }

  const likely = [...(suggestions.data?.nearby ?? []), lastBarangay, home].filter(
    (barangay) => barangay !== null,
  );
  const waiting = suggestions.isPending && !waitedEnough;

  return (
    <Sheet tall title={t(pin ? 'place.whichBarangay' : 'place.title')} onClose={onClose}>
      {!pin && <PinStep earlier={earlier} onConfirm={confirmPin} />}
      {pin &&
        (waiting ? (
          <Placeholder />
        ) : (
          <BarangayChooser
            near={pin}
            likely={likely}
            onChoose={(barangay) => finish(pin, barangay)}
          />
        ))}
    </Sheet>
  );
}
