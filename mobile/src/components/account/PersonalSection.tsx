import type { Account } from '@kapitaso/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeBarangaySheet } from '@/components/place/HomeBarangaySheet';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/hooks/useLanguage';
import { placeName } from '@/i18n/placeWords';
import { usePreferences } from '@/stores/preferences';

import { DisplayNameSheet } from './DisplayNameSheet';
import { LanguageSheet } from './LanguageSheet';

export function PersonalSection({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation();
  const home = usePreferences((preferences) => preferences.home);
  const language = useLanguage();
  const [editing, setEditing] = useState<'name' | 'home' | 'language' | null>(null);
  const close = (): void => setEditing(null);
  return (
    <Section minor title={t('account.sections.you')}>
      <RowGroup>
        <ListRow
          icon="person"
          title={t('account.name.title')}
          subtitle={account?.displayName ?? t('account.name.none')}
          onPress={() => setEditing('name')}
        />
        <ListRow
          icon="home"
          tone="good"
          title={t('account.home.title')}
          subtitle={
            home ? placeName({ barangay: home.name, city: home.city }) : t('account.home.none')
          }
          onPress={() => setEditing('home')}
        />
        <ListRow
          icon="globe"
          tone="accent"
          title={t('common.language')}
          subtitle={t(`common.languages.${language}`)}
          onPress={() => setEditing('language')}
        />
      </RowGroup>
      {editing === 'name' && (
        <DisplayNameSheet displayName={account?.displayName ?? ''} onClose={close} />
      )}
      {editing === 'home' && <HomeBarangaySheet onClose={close} />}
      {editing === 'language' && <LanguageSheet onClose={close} />}
    </Section>
  );
}
