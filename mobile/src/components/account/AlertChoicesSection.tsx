import type { AlertChoices } from '@kapitaso/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/design/tokens';
import { useAccountChange } from '@/hooks/account/useAccount';
import { useIsSignedIn } from '@/stores/session';

import { NotificationsOffNotice } from './NotificationsOffNotice';

interface Choice {
  name: keyof AlertChoices;
  icon: IconName;
  tone: Tone;
}

const CHOICES: Choice[] = [
  { name: 'followedDogs', icon: 'paw', tone: 'primary' },
  { name: 'pollResults', icon: 'ribbon', tone: 'accent' },
  { name: 'lookAlikes', icon: 'search', tone: 'good' },
  { name: 'sightingEmails', icon: 'mail', tone: 'primary' },
];

function ChoiceRow({ name, saved, ...look }: Choice & { saved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useAccountChange();
  return (
    <>
      <SwitchRow
        {...look}
        title={t(`account.choices.${name}.title`)}
        subtitle={t(`account.choices.${name}.subtitle`)}
        on={isPending ? Boolean(variables.alerts?.[name]) : saved}
        onChange={(on) => mutate({ alerts: { [name]: on } })}
      />
      {error && (
        <Column pad="md" style={{ paddingTop: 0 }}>
          <FailureNotice error={error} />
        </Column>
      )}
    </>
  );
}

export function AlertChoicesSection({ choices }: { choices: AlertChoices }): ReactElement {
  const { t } = useTranslation();
  const signedIn = useIsSignedIn();
  return (
    <Section minor title={t('alerts.title')}>
      <NotificationsOffNotice consequence={t('alerts.access.insideOnly')} />
      <RowGroup>
        {CHOICES.filter(({ name }) => signedIn || name === 'pollResults').map((choice) => (
          <ChoiceRow key={choice.name} {...choice} saved={choices[choice.name]} />
        ))}
      </RowGroup>
      {signedIn && (
        <Text variant="caption" colour="muted">
          {t('account.alwaysAlerted')}
        </Text>
      )}
    </Section>
  );
}
