import type { ReportReason } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

export const REASON_ICONS: Record<ReportReason, IconName> = {
  incorrectInfo: 'create',
  incorrectSighting: 'location',
  fraud: 'cash',
  abuse: 'hand-left',
};

interface ReasonChoicesProps {
  label: string;
  reasons: ReportReason[];
  chosen: ReportReason | null;
  /** Whether an incorrect sighting counts toward hiding the profile. */
  canHide: boolean;
  onChoose: (reason: ReportReason) => void;
}

export function ReasonChoices({
  label,
  reasons,
  chosen,
  canHide,
  onChoose,
}: ReasonChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {reasons.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === chosen}
            onPress={() => onChoose(reason)}
          >
            <ListRow
              icon={REASON_ICONS[reason]}
              title={t(`reports.reasons.${reason}`)}
              subtitle={t(
                reason === 'incorrectSighting' && !canHide
                  ? 'reports.falseSighting'
                  : `reports.meanings.${reason}`,
              )}
              trailing={
                reason === chosen ? (
                  <Icon name="radio-button-on" colour="primary" />
                ) : (
                  <Icon name="radio-button-off" colour="outline" />
                )
              }
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}
