import type { FullMemorial } from '@kapitaso/contract/memorials';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { useCandle } from '@/hooks/alaala/useMemorial';

import { Shrine } from './Shrine';

/** A dog's shrine, whose candle is the reader's own to light, once a day. */
export function CandleShrine({ memorial }: { memorial: FullMemorial }): ReactElement {
  const { t } = useTranslation();
  const { ofDog } = useLifeWords();
  const { dog, candles, litToday, occasion } = memorial;
  const candle = useCandle(dog.id);
  return (
    <Shrine
      epitaph={ofDog(memorial)}
      occasion={occasion && t(`alaala.occasions.${occasion}`)}
      lit={litToday}
    >
      <Text variant="subheading" colour="onPhoto" aria-live="polite">
        {candles > 0 ? t('alaala.candle.count', { count: candles }) : t('alaala.candle.none')}
      </Text>
      {litToday ? (
        <Text colour="accent">{t('alaala.candle.burning')}</Text>
      ) : (
        <>
          <Button
            small
            look="accent"
            icon="flame"
            label={t('alaala.candle.light')}
            busy={candle.isPending}
            onPress={candle.mutate}
          />
          <FailureNotice error={candle.error} />
        </>
      )}
    </Shrine>
  );
}
