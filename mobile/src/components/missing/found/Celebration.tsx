import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/components/frame/usePageTitle';
import { BadgedPhoto } from '@/components/missing/BadgedPhoto';
import { Banderitas } from '@/components/ui/Banderitas';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToastsAbove } from '@/components/ui/toastFloor';
import { usePalette } from '@/design/theme';
import { space } from '@/design/tokens';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { useGoBack } from '@/hooks/useGoBack';

import { Confetti } from './Confetti';
import { SearchFigures, type FoundPet } from './SearchFigures';

const LARGEST_PORTRAIT = 220;

export function Celebration({ dog, foundAt }: FoundPet): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const title = t('missing.found.title', { name: dog.name ?? '' });
  const thanks = t('missing.found.thanks');
  const share = useShareDog(dog.id, `${title} ${thanks}`);
  const goBack = useGoBack(`/dogs/${dog.id}`);
  const keepToastsAbove = useToastsAbove(insets.bottom);
  usePageTitle(title);

  return (
    <LinearGradient
      colors={[colours.accentSoft, colours.accentSoft, colours.page]}
      locations={[0, 0.35, 1]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerStyle={styles.grow}>
        <Banderitas colours={[colours.accent, colours.primary, colours.missing, colours.good]} />
        <Column gap="lg" style={styles.news}>
          <BadgedPhoto
            dog={dog}
            side={Math.min(LARGEST_PORTRAIT, height / 4)}
            icon="home"
            tone="good"
          />
          <Column gap="xs">
            <Text role="heading" variant="title" centred>
              {title}
            </Text>
            <Text colour="muted" centred>
              {thanks}
            </Text>
          </Column>
          <SearchFigures dog={dog} foundAt={foundAt} />
        </Column>
        <Column gap="xs" pad="lg" onLayout={keepToastsAbove}>
          <Button
            look="good"
            icon="share-social"
            label={t('missing.found.share')}
            onPress={share}
          />
          <Button look="quiet" label={t('form.done')} onPress={goBack} />
        </Column>
      </ScrollView>
      <Confetti />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  news: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
});
