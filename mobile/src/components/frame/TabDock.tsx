import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MoodContext, themedStyles } from '@/design/theme';
import { corner, size, space } from '@/design/tokens';

const TABS = [
  { name: 'index', icon: 'paw', restingIcon: 'paw-outline' },
  { name: 'map', icon: 'map', restingIcon: 'map-outline' },
  { name: 'pets', icon: 'heart', restingIcon: 'heart-outline' },
  { name: 'alaala', icon: 'flame', restingIcon: 'flame-outline' },
] as const;

export const useDockHeight = (): number => size.tabBar + useSafeAreaInsets().bottom;

function Tabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View role="tablist" style={[styles.dock, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, icon, restingIcon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const colour = selected ? 'primary' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.halo, selected && styles.lit]}>
                <Icon name={selected ? icon : restingIcon} colour={colour} />
              </View>
              <Text
                variant={selected ? 'badge' : 'caption'}
                colour={colour}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
                centred
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabDock(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state;
  return (
    <MoodContext value={routes[index]?.name === 'alaala' ? 'alaala' : 'everyday'}>
      <Tabs {...props} />
    </MoodContext>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { backgroundColor: colours.page },
  dock: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colours.card,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    boxShadow: `0 0 0 1px ${colours.border}`,
  },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  halo: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  // "Mga Aspin Ko" borrows room from its short neighbours, and so stays on one line.
  label: { width: '130%', maxWidth: '130%', pointerEvents: 'none' },
  lit: { backgroundColor: colours.primarySoft },
}));
