import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row, type StackProps } from './Stack';

interface PhotoArrowsProps extends Pick<StackProps, 'style' | 'children'> {
  index: number;
  total: number;
  onChange: (index: number) => void;
}

/** Previous and next, for those who cannot swipe. Both go round. */
export function PhotoArrows({
  index,
  total,
  onChange,
  style,
  children,
}: PhotoArrowsProps): ReactElement | null {
  const { t } = useTranslation();
  if (total < 2) return null;
  return (
    <Row pad="md" style={[{ justifyContent: 'space-between' }, style]}>
      <IconButton
        look="overPhoto"
        icon="caret-back"
        label={t('photos.previous')}
        onPress={() => onChange((index + total - 1) % total)}
      />
      {children}
      <IconButton
        look="overPhoto"
        icon="caret-forward"
        label={t('photos.next')}
        onPress={() => onChange((index + 1) % total)}
      />
    </Row>
  );
}
