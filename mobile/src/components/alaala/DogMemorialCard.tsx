import type { Memorial } from '@kapitaso/contract/memorials';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components/ui/Fact';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { openMemorial } from '@/hooks/alaala/useMemorialLists';

import { MemorialCard } from './MemorialCard';

export const DogMemorialCard = memo(function DogMemorialCard({
  memorial,
}: {
  memorial: Memorial;
}): ReactElement {
  const { t } = useTranslation();
  const { ofDog, times } = useLifeWords();
  const { dog, story, candles, life } = memorial;
  return (
    <MemorialCard
      epitaph={ofDog(memorial)}
      story={story}
      onPress={() => openMemorial(dog.id)}
      foot={
        <>
          <Fact
            icon={candles > 0 ? 'flame' : 'flame-outline'}
            colour="accentText"
            text={
              candles > 0 ? t('alaala.candle.brief', { count: candles }) : t('alaala.candle.light')
            }
          />
          {life.feedings > 0 && (
            <Fact icon="bowl" text={t('alaala.life.fed', { times: times(life.feedings) })} />
          )}
        </>
      }
    />
  );
});
