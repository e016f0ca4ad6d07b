import { LANGUAGES } from '@kapitaso/contract/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { prefer } from '@/stores/preferences';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const current = useLanguage();
  return (
    <Sheet title={t('common.language')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('common.language')}>
        <RowGroup>
          {LANGUAGES.map((language) => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === current}
              onPress={() => {
                prefer({ language });
                onClose();
              }}
            >
              <Row pad="lg">
                <Column fill>
                  <Text variant="strong">{t(`common.languages.${language}`)}</Text>
                  <Text variant="caption" colour="muted">
                    {t('common.tagline', { lng: language })}
                  </Text>
                </Column>
                <Icon
                  name={language === current ? 'checkmark-circle' : 'ellipse-outline'}
                  colour={language === current ? 'primary' : 'outline'}
                />
              </Row>
            </Touchable>
          ))}
        </RowGroup>
      </Column>
    </Sheet>
  );
}
