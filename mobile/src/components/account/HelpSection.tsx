import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { usePublicPage } from '@/hooks/usePublicPage';
import { useServerInfo } from '@/hooks/useServerInfo';
import { openOutside } from '@/platform/links';
import { showToast } from '@/platform/toast';

const leavesApp = <Icon name="open-outline" size={18} colour="muted" />;

export function HelpSection(): ReactElement {
  const { t } = useTranslation();
  const email = useServerInfo()?.supportEmail;
  const openPage = usePublicPage();
  return (
    <Section minor title={t('account.sections.help')}>
      <RowGroup>
        <ListRow
          icon="people"
          title={t('account.rules')}
          trailing={leavesApp}
          onPress={() => openPage('rules')}
        />
        <ListRow
          icon="lock-closed"
          tone="good"
          title={t('account.privacy')}
          trailing={leavesApp}
          onPress={() => openPage('privacy')}
        />
        {email ? (
          <ListRow
            icon="help-buoy"
            tone="accent"
            title={t('account.support')}
            subtitle={email}
            trailing={leavesApp}
            onPress={() =>
              openOutside(`mailto:${email}`).catch(() =>
                showToast({ tone: 'primary', message: t('account.noMailApp', { email }) }),
              )
            }
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
