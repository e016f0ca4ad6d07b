import type { Dog } from '@kapitaso/contract/dogs';
import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { remembranceFormSchema } from '@/domain/forms/storyForms';
import { leaveRemembrance } from '@/hooks/alaala/useRemembrances';
import { useDraftForm } from '@/hooks/useDraftForm';

interface RemembranceSheetProps {
  dog: Dog;
  onLeft: () => void;
  onClose: () => void;
}

export function RemembranceSheet({ dog, onLeft, onClose }: RemembranceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, submitOnce } = useDraftForm(`remembrance:${dog.id}`, remembranceFormSchema, {
    text: '',
  });
  const send = submitOnce(({ text }) => {
    leaveRemembrance(dog, text);
    onClose();
    onLeft();
  });
  return (
    <Sheet
      title={t('alaala.remembrances.write')}
      onClose={onClose}
      footer={<Button label={t('alaala.remembrances.send')} onPress={send} />}
    >
      <TextField
        control={control}
        name="text"
        label={t('alaala.remembrances.field')}
        placeholder={t('alaala.remembrances.example')}
        hint={t('alaala.remembrances.hint')}
        limit={TEXT_LIMITS.remembrance}
        multiline
        style={{ minHeight: 128 }}
      />
    </Sheet>
  );
}
