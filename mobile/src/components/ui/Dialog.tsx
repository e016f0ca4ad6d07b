import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { corner, space } from '@/design/tokens';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { FailureNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  body: string;
  /** Cancel is added after these. */
  actions: ButtonProps[];
  error?: unknown;
  onClose: () => void;
}

export function Dialog({ title, body, actions, error, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={{ justifyContent: 'center', padding: space.xl }}
    >
      <Card style={{ borderRadius: corner.sheet, flexShrink: 1 }}>
        <ScrollView
          contentContainerStyle={{ gap: space.sm, padding: space.xl, paddingBottom: space.md }}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text colour="muted" style={{ marginBottom: space.sm }}>
            {body}
          </Text>
          <FailureNotice error={error} />
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
        </ScrollView>
      </Card>
    </Overlay>
  );
}
