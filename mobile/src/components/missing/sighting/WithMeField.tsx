import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bound } from '@/components/form/Field';
import { TickRow } from '@/components/missing/TickRow';
import { Card } from '@/components/ui/Card';
import { usePalette } from '@/design/theme';

export function WithMeField<Values extends FieldValues, Output>({
  petName,
  ...bound
}: Bound<Values, Output> & { petName: string }): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const { value, onChange } = useController(bound).field;
  return (
    <Card style={value && { borderColor: colours.good, backgroundColor: colours.goodSoft }}>
      <TickRow
        title={t('sighting.withMe')}
        subtitle={t('sighting.withMeHint', { name: petName })}
        ticked={value}
        onPress={() => onChange(!value)}
      />
    </Card>
  );
}
