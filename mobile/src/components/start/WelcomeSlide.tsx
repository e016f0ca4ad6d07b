import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/design/tokens';

export const SLIDES = ['welcome', 'homecoming', 'remembrance'] as const;

const LINES = ['first', 'second', 'third'] as const;
/** What the header, the words and the Start button take; the picture gets the rest. */
const HEIGHT_AROUND_PICTURE = 470;

export function WelcomeSlide({ slide }: { slide: (typeof SLIDES)[number] }): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const widest = Math.min(window.width, size.column) - 2 * space.xl;
  const width = Math.max(180, Math.min(widest, ((window.height - HEIGHT_AROUND_PICTURE) * 4) / 3));
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        gap: space.lg,
        paddingHorizontal: space.xl,
      }}
    >
      <Illustration name={slide} width={width} />
      <Text role="heading" variant="title" centred>
        {t(`start.${slide}.title`)}
      </Text>
      <Column gap="sm" style={{ alignSelf: 'center', maxWidth: '100%' }}>
        {LINES.map((line) => (
          <Row key={line} align="flex-start">
            <Icon name="checkmark-circle" size={20} colour="good" />
            <Text>{t(`start.${slide}.${line}`)}</Text>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}
