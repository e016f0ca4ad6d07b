import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Ties a control to one field of a form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldWords {
  label: string;
  hint?: string;
  optional?: boolean;
}

interface FieldProps extends FieldWords {
  error?: string;
  counter?: { used: number; limit: number };
  children: ReactNode;
}

export function Field({
  label,
  hint,
  optional,
  error,
  counter,
  children,
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={{ gap: 6 }}>
      <Row>
        <Text variant="label" fill>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" colour="muted">
            {t('form.optional')}
          </Text>
        )}
      </Row>
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row align="flex-start">
          {error ? (
            <Text role="alert" variant="badge" colour="missing" fill>
              {error}
            </Text>
          ) : (
            <Text variant="caption" colour="muted" fill>
              {hint}
            </Text>
          )}
          {counter && (
            <Text variant="caption" colour={counter.used > counter.limit ? 'missing' : 'muted'}>
              {t('form.counter', counter)}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}
