import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { Logo } from '@/components/ui/Logo';
import { FailureNotice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/config/settings';
import { useAccount } from '@/hooks/account/useAccount';
import { useHasSession } from '@/stores/session';

import { AlertChoicesSection } from './AlertChoicesSection';
import { CommunitySection } from './CommunitySection';
import { HelpSection } from './HelpSection';
import { IdentityCard } from './IdentityCard';
import { LeavingRows } from './LeavingRows';
import { PersonalSection } from './PersonalSection';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: account, error } = useAccount();
  const hasSession = useHasSession();
  return (
    <Screen title={t('account.title')}>
      <IdentityCard account={account} />
      <PersonalSection account={account} />
      {account ? <AlertChoicesSection choices={account.alerts} /> : <FailureNotice error={error} />}
      <CommunitySection account={account} />
      <HelpSection />
      {hasSession && <LeavingRows />}
      <Column gap="xs" pad="sm" align="center">
        <Logo />
        <Text variant="label">{t('account.version', { version: APP_VERSION })}</Text>
        <Text variant="caption" colour="muted">
          {t('common.tagline')}
        </Text>
      </Column>
    </Screen>
  );
}
