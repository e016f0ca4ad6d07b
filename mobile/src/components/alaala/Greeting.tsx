import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';

import { DuskSky } from './DuskSky';
import { Ornament } from './Ornament';

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  return (
    <DuskSky withRooftops>
      <Row align="flex-start" style={styles.words}>
        <Column fill gap="xs">
          <Text variant="heading" colour="onPhoto">
            {t('alaala.greeting')}
          </Text>
          <Text colour="onPhoto">{t('alaala.greetingBody')}</Text>
        </Column>
        <Ornament name="moon" style={styles.moon} />
      </Row>
    </DuskSky>
  );
}

const styles = StyleSheet.create({
  words: { gap: 0, paddingTop: space.lg, paddingLeft: space.lg, paddingRight: space.sm },
  moon: { alignSelf: 'flex-start', marginTop: -space.xs },
});
