import type { Profile } from '@kapitaso/contract/dogs';
import type { Poll } from '@kapitaso/contract/polls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner } from '@/design/tokens';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { placeName } from '@/i18n/placeWords';

import { OptionRow } from './OptionRow';
import { MangoCard } from './PollBanner';
import { Rosette } from './Rosette';

interface PollResultProps {
  dog: Profile;
  poll: Poll;
  name: string;
}

export function PollResult({ dog, poll, name }: PollResultProps): ReactElement {
  const { t } = useTranslation();
  const share = useShareDog(dog.id, t('profile.shareStray', { name, place: placeName(dog) }));
  const ranked = [...poll.options].sort((one, other) => other.votes - one.votes);
  return (
    <Screen
      title={t('poll.title')}
      backTo={`/dogs/${dog.id}`}
      footer={
        <Button look="accent" icon="share-social" label={t('common.share')} onPress={share} />
      }
    >
      <MangoCard align="center" pad="xl">
        <View>
          <Photo photo={dog.photoKeys[0]} size="card" style={styles.portrait} />
          <View style={styles.rosette}>
            <Rosette icon="ribbon" />
          </View>
        </View>
        <Column gap="xs">
          <Text variant="overline" colour="accentText" centred>
            {t('poll.namedByNeighbours')}
          </Text>
          <Text role="heading" variant="title" centred>
            {t('poll.meet', { name })}
          </Text>
          <Text centred>{t('poll.forGood')}</Text>
        </Column>
      </MangoCard>
      <Section title={t('poll.result')}>
        <Column gap="sm" role="list" aria-label={t('poll.result')} tabIndex={0}>
          {ranked.map((option) => (
            <OptionRow key={option.name} poll={poll} option={option} />
          ))}
        </Column>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { width: 140, height: 140, borderRadius: corner.pill },
  rosette: { position: 'absolute', right: 0, bottom: 0 },
});
