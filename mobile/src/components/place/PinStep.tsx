import { roundCoordinate, type Point } from '@kapitaso/contract/geo';
import { isInPhilippines } from '@kapitaso/contract/philippines';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PinnedBar } from '@/components/ui/PinnedBar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, textStyles } from '@/design/tokens';
import { usePinPlacement } from '@/hooks/place/usePinPlacement';
import { confirmByTouch } from '@/platform/haptics';
import type { MapHandle } from '@/platform/map/types';
import { prefer } from '@/stores/preferences';

import { CentrePin } from './CentrePin';
import { DogMap } from './DogMap';

export function PinStep({
  earlier,
  onConfirm,
}: {
  earlier: Point | null;
  onConfirm: (pin: Point) => void;
}): ReactElement {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const frame = useRef({ width: 1, height: 1 });
  const { initialArea, view, fix, locate, moveTo, onGesture, onSettle } = usePinPlacement(
    map,
    earlier,
  );
  const { centre, bbox } = view;
  const inCountry = isInPhilippines(centre);

  function drop({ x, y }: { x: number; y: number }): void {
    const [west, south, east, north] = bbox;
    moveTo({
      lng: centre.lng + (x / frame.current.width) * (east - west),
      lat: centre.lat - (y / frame.current.height) * (north - south),
    });
  }

  function confirm(): void {
    confirmByTouch();
    prefer({ lastArea: bbox });
    onConfirm({ lat: roundCoordinate(centre.lat), lng: roundCoordinate(centre.lng) });
  }

  return (
    <>
      <Column fill onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}>
        <DogMap
          ref={map}
          label={t('place.map')}
          initialArea={initialArea}
          onGesture={onGesture}
          onSettle={onSettle}
          onPress={moveTo}
        />
        <CentrePin onDrop={drop} />
        <View style={{ position: 'absolute', top: space.md, right: space.md }}>
          <IconButton
            look="solid"
            icon="locate"
            label={t('place.myLocation')}
            busy={fix === 'locating'}
            onPress={locate}
          />
        </View>
      </Column>
      <PinnedBar>
        {/* Two lines are kept free, so that a change of wording never resizes the map. */}
        <View
          aria-live="polite"
          style={{ minHeight: 2 * textStyles.body.lineHeight, justifyContent: 'center' }}
        >
          <Text colour={inCountry ? 'muted' : 'missing'} centred>
            {t(inCountry ? `place.fix.${fix}` : 'errors.outsidePhilippines')}
          </Text>
        </View>
        <Button
          icon="checkmark"
          label={t('place.confirm')}
          disabled={!inCountry || fix === 'locating'}
          onPress={confirm}
        />
      </PinnedBar>
    </>
  );
}
