import type { ReactElement, ReactNode } from 'react';

import { usePalette } from '@/design/theme';
import { corner, tones, type Tone } from '@/design/tokens';
import { errorText } from '@/i18n/errorText';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  role?: 'alert' | 'status';
  children?: ReactNode;
}

export function Notice({
  text,
  title,
  icon = 'information-circle',
  tone = 'primary',
  role,
  children,
}: NoticeProps): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <Row
      role={role}
      pad="md"
      align="flex-start"
      style={{ backgroundColor: usePalette()[tint], borderRadius: corner.tile }}
    >
      <Icon name={icon} size={20} colour={ink} />
      <Column fill gap="xs">
        {title ? (
          <Text variant="strong" colour={ink}>
            {title}
          </Text>
        ) : null}
        <Text>{text}</Text>
        {children}
      </Column>
    </Row>
  );
}

/** Why a request failed, for beside the button that made it. */
export function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Notice role="alert" tone="missing" icon="alert-circle" text={errorText(error)} />
  ) : null;
}
