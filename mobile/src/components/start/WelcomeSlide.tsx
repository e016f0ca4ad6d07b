import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, size } from '@/design/tokens';

export const SLIDES = ['welcome', 'homecoming', 'remembrance'] as const;

const LINES = ['first', 'second', 'third'] as const;

export function WelcomeSlide({ slide }: { slide: (typeof SLIDES)[number] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const short = useWindowDimensions().height < size.shortScreen;
  return (
    <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
      <Column pad={short ? 'md' : 'lg'} style={styles.picture}>
        <Illustration name={slide} width="fill" />
      </Column>
      <Column gap={short ? 'md' : 'lg'} pad={short ? 'lg' : 'xl'} style={styles.words}>
        <Text role="heading" variant={short ? 'heading' : 'title'} centred>
          {t(`start.${slide}.title`)}
        </Text>
        <Column gap={short ? 'sm' : 'md'} style={styles.lines}>
          {LINES.map((line) => (
            <Row key={line} align="flex-start">
              <Icon name="checkmark-circle" size={20} colour="good" />
              <Text>{t(`start.${slide}.${line}`)}</Text>
            </Row>
          ))}
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  picture: { flexGrow: 1, minHeight: 120, paddingTop: 0 },
  words: {
    backgroundColor: colours.page,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  lines: { alignSelf: 'center', maxWidth: '100%' },
}));
