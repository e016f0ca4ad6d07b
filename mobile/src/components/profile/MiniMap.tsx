import type { Dog } from '@kapitaso/contract/dogs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DogMap } from '@/components/place/DogMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { placeName } from '@/i18n/placeWords';
import { openOutside } from '@/platform/links';
import type { MapCanvasProps } from '@/platform/map/types';
import { mapAppsFor, type MapApp } from '@/platform/mapApps';
import { showToast } from '@/platform/toast';

/** With less room than this for the barangay's name, the button moves under it. */
const NARROWEST_PLACE = 130;

interface MiniMapProps extends Pick<MapCanvasProps, 'initialArea' | 'markers' | 'trail'> {
  dog: Dog;
  height?: number;
  /** Shown in the card, under the place. */
  children?: ReactNode;
}

/** A still map of where the dog is, which opens in a maps app on a long press. */
export function MiniMap({ dog, height = 150, children, ...map }: MiniMapProps): ReactElement {
  const { t } = useTranslation();
  const [apps, setApps] = useState<MapApp[] | null>(null);
  const place = placeName(dog);

  const open = ({ url }: MapApp): Promise<void> =>
    openOutside(url).catch(() => showToast({ message: t('profile.noMapApp'), tone: 'missing' }));

  async function chooseApp(): Promise<void> {
    const found = await mapAppsFor(dog, dog.name ?? place);
    const systemChooser = found.find(({ name }) => name === 'system');
    if (systemChooser) await open(systemChooser);
    else setApps(found);
  }

  return (
    <Card>
      <View style={{ height }}>
        <DogMap key={map.initialArea.join()} still label={place} {...map} />
        <Touchable
          aria-label={t('profile.miniMap', { place })}
          onLongPress={chooseApp}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row wrap pad="md">
        <Column style={{ flexGrow: 1, flexBasis: NARROWEST_PLACE }}>
          <Text variant="strong">{dog.barangay}</Text>
          <Text variant="caption" colour="muted">
            {dog.city}
          </Text>
        </Column>
        <Button
          small
          look="secondary"
          icon="navigate"
          label={t('profile.openInMaps')}
          onPress={chooseApp}
        />
      </Row>
      {children}
      {apps && (
        <MenuSheet
          title={t('profile.openInMaps')}
          choices={apps.map((app) => ({
            icon: 'navigate',
            title: t(`profile.mapApps.${app.name}`),
            onPress: () => open(app),
          }))}
          onClose={() => setApps(null)}
        />
      )}
    </Card>
  );
}
