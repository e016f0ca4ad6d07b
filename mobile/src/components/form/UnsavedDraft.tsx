import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { readDraft, saveDraft } from '@/stores/drafts';

interface UnsavedDraftProps {
  draftKey: string;
  /** Puts the form back as it was. */
  onDiscard: () => void;
}

/** Says that a form opened on a draft, which could otherwise pass for what is saved. */
export function UnsavedDraft({ draftKey, onDiscard }: UnsavedDraftProps): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().accentSoft;
  const [shown, setShown] = useState(() => readDraft(draftKey) !== undefined);
  if (!shown) return null;

  function discard(): void {
    onDiscard();
    saveDraft(draftKey, undefined);
    setShown(false);
  }

  return (
    <Row style={{ backgroundColor, borderRadius: corner.tile, paddingLeft: space.md }}>
      <Text variant="label" colour="accentText" fill>
        {t('form.unsavedDraft')}
      </Text>
      <Button small look="quiet" label={t('form.discardDraft')} onPress={discard} />
    </Row>
  );
}
