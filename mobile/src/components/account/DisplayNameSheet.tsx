import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { displayNameFormSchema } from '@/domain/forms/accountForms';
import { useAccountChange } from '@/hooks/account/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useDraftForm(null, displayNameFormSchema, { displayName });
  const change = useAccountChange();
  const save = handleSubmit((values) => change.mutate(values, { onSuccess: onClose }));
  return (
    <Sheet
      title={t('account.name.question')}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={change.isPending} onPress={save} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('account.name.title')}
        hint={t('account.name.hint')}
        placeholder={t('account.name.example')}
        limit={TEXT_LIMITS.displayName}
        optional
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <FailureNotice error={change.error} />
    </Sheet>
  );
}
