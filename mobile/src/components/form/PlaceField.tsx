import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlaceSheet, type PlaceStep } from '@/components/place/PlaceSheet';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import type { Place } from '@/domain/place';

import { Field, type Bound } from './Field';

export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Output> & { label?: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [step, setStep] = useState<PlaceStep | null>(null);
  const place: Place | null = value;

  return (
    <Field label={label ?? t('place.label')} hint={hint} error={fieldState.error?.message}>
      {place ? (
        <RowGroup>
          <ListRow
            icon="location"
            tone="good"
            title={place.barangay.name}
            subtitle={t('place.confirmed', { city: place.barangay.city })}
          />
          <Row style={{ gap: 0 }}>
            <Button
              small
              fill
              look="quiet"
              label={t('place.movePin')}
              onPress={() => setStep('pin')}
            />
            <Button
              small
              fill
              look="quiet"
              label={t('place.changeBarangay')}
              onPress={() => setStep('barangay')}
            />
          </Row>
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="location"
            title={t('place.choose')}
            subtitle={t('place.privacy')}
            onPress={() => setStep('pin')}
          />
        </RowGroup>
      )}
      {step && (
        <PlaceSheet
          firstStep={step}
          earlier={place}
          onClose={() => setStep(null)}
          onDone={(chosen) => {
            onChange(chosen);
            setStep(null);
          }}
        />
      )}
    </Field>
  );
}
