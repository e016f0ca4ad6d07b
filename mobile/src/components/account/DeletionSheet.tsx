import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { FailureNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccountDeletion } from '@/hooks/account/useAccountActions';
import { useIsSignedIn } from '@/stores/session';

import { UnsentNotice } from './UnsentNotice';

const MARKS = {
  goes: { name: 'close-circle', colour: 'missing' },
  stays: { name: 'checkmark-circle', colour: 'good' },
} as const;

interface FateListProps {
  fate: keyof typeof MARKS;
  things: ('address' | 'reports' | 'details' | 'posts' | 'pets')[];
}

function FateList({ fate, things }: FateListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section minor title={t(`account.deletion.${fate}`)}>
      <Card gap="sm" pad="md">
        {things.map((thing) => (
          <Row key={thing} align="flex-start">
            <Icon size={20} {...MARKS[fate]} />
            <Text fill>{t(`account.deletion.${thing}`)}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signedIn = useIsSignedIn();
  const { mutate, isPending, error } = useAccountDeletion();
  return (
    <Sheet
      title={t('account.deletion.question')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={error} />
          <Text variant="label" colour="missing" centred>
            {t('account.deletion.final')}
          </Text>
          <Button
            look="missing"
            icon="trash"
            label={t('account.deletion.confirm')}
            busy={isPending}
            onPress={mutate}
          />
        </>
      }
    >
      <UnsentNotice />
      <FateList fate="goes" things={signedIn ? ['address', 'details', 'reports'] : ['details']} />
      <FateList fate="stays" things={['posts', 'pets']} />
    </Sheet>
  );
}
