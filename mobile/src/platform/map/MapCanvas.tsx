import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { MapNotice } from './MapNotice';
import { PhoneMap } from './PhoneMap';
import type { MapCanvasProps } from './types';
import { centreOf } from './viewport';

/** Google's map crashes the app without a key. Expo Go brings its own. */
function canShowMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

/** Still follows `show`, so that a GPS fix can be confirmed as a pin. */
function KeylessMap({ ref, initialArea, onSettle }: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [area, show] = useState(initialArea);
  useImperativeHandle(ref, () => ({ show }), []);
  const settle = useEffectEvent(() => onSettle?.({ centre: centreOf(area), bbox: area }));
  useEffect(() => {
    settle();
  }, [area]);
  return <MapNotice message={t('mapCanvas.unavailable')} />;
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return canShowMap() ? <PhoneMap {...props} /> : <KeylessMap {...props} />;
}

/** A phone's map is part of the app, so it is always loaded. */
export function preloadMap(): Promise<void> {
  return Promise.resolve();
}
