import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { MODERATION_VIEWS, type ModerationView } from '@/components/moderation/ModerationList';
import { ReportQueue } from '@/components/moderation/ReportQueue';
import { RulingLog } from '@/components/moderation/RulingLog';
import { FilterChips } from '@/components/ui/FilterChips';
import { space } from '@/design/tokens';

export default function ModerationRoute(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<ModerationView>('open');
  return (
    <Screen bare title={t('moderation.title')} backTo="/account">
      <View style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
        <FilterChips
          label={t('moderation.view')}
          choices={MODERATION_VIEWS}
          chosen={view}
          labelOf={(choice) => t(`moderation.views.${choice}`)}
          onChoose={setView}
        />
      </View>
      {view === 'log' ? <RulingLog /> : <ReportQueue key={view} view={view} />}
    </Screen>
  );
}
