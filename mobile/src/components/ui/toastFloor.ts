import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const useFloors = create(() => ({ floors: [] as { height: number }[] }));

/** How far up from the window's foot the controls of the screen in front reach. */
export const useToastFloor = (): number =>
  useFloors(({ floors }) => Math.max(0, ...floors.map(({ height }) => height)));

/** Gives the `onLayout` of a view that toasts must not cover, which has `below` under it. */
export function useToastsAbove(below = 0): (event: LayoutChangeEvent) => void {
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!focused) return;
    const floor = { height: below + height };
    useFloors.setState(({ floors }) => ({ floors: [...floors, floor] }));
    return () =>
      useFloors.setState(({ floors }) => ({ floors: floors.filter((other) => other !== floor) }));
  }, [focused, below, height]);
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
