import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { BadgedPhoto } from '@/components/missing/BadgedPhoto';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { objectionIn } from '@/domain/outbox/verdict';
import { closeReceipt, type SightingReceipt } from '@/hooks/missing/useSightingReceipt';
import { refusalText } from '@/i18n/errorText';

const BADGES = {
  sent: { icon: 'checkmark', tone: 'good' },
  waiting: { icon: 'time', tone: 'accent' },
  refused: { icon: 'close', tone: 'neutral' },
} as const;

function openOutbox(): void {
  closeReceipt();
  router.push('/outbox');
}

export function ReceiptSheet({ pet, verdict, withMe }: SightingReceipt): ReactElement {
  const { t } = useTranslation();
  const objection = objectionIn(verdict);
  const outcome = objection ? 'refused' : verdict.outcome;
  const headline = t(`sighting.receipt.${outcome}`);
  const thanks = withMe ? 'sighting.receipt.sentWithMe' : 'sighting.receipt.sentBody';
  const body = outcome === 'sent' ? thanks : 'sighting.receipt.waitingBody';
  useEffect(() => AccessibilityInfo.announceForAccessibility(headline), [headline]);

  return (
    <Sheet
      title={t('sighting.receipt.title')}
      onClose={closeReceipt}
      footer={
        objection?.photo ? (
          <Button icon="images" label={t('outbox.replacePhoto')} onPress={openOutbox} />
        ) : (
          <Button label={t('form.done')} onPress={closeReceipt} />
        )
      }
    >
      <BadgedPhoto dog={pet} side={112} {...BADGES[outcome]} />
      <Column gap="sm" role="status">
        <Text variant="heading" centred>
          {headline}
        </Text>
        <Text colour="muted" centred>
          {objection ? refusalText(objection) : t(body, { name: pet.name ?? '' })}
        </Text>
      </Column>
    </Sheet>
  );
}
