import { POLL_RULES } from '@kapitaso/contract/limits';
import { pollNameSchema, type Poll } from '@kapitaso/contract/polls';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FailureNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { space } from '@/design/tokens';
import { isRefusal } from '@/domain/failures';
import { anyOf, nameIdeas } from '@/domain/nameIdeas';
import { optionNamed } from '@/domain/naming';
import { usePollMove } from '@/hooks/dogs/usePollMove';
import { useDraftForm } from '@/hooks/useDraftForm';
import { errorText } from '@/i18n/errorText';
import { tickByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';

import { NameIdeas } from './NameIdeas';

interface SuggestionSheetProps {
  dogId: string;
  poll: Poll;
  onClose: () => void;
}

const isAboutName = (error: unknown): boolean => isRefusal(error, 'nameNotAllowed');

export function SuggestionSheet({ dogId, poll, onClose }: SuggestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm(`suggestion:${poll.id}`, pollNameSchema, { name: '' });
  const typed = useWatch({ control: form.control, name: 'name' });
  const suggestion = usePollMove('suggestion', dogId, poll.id);

  function fillIn(name: string): void {
    tickByTouch();
    Keyboard.dismiss();
    form.setValue('name', name, { shouldValidate: true });
  }

  function finish(updated: Poll, sent: string): void {
    const name = optionNamed(updated, sent)?.name ?? sent;
    const outcome = updated.mySuggestion === name ? 'added' : 'alreadyThere';
    form.discardDraft();
    onClose();
    showToast({ message: t(`poll.suggest.${outcome}`, { name }) });
  }

  const send = form.handleSubmit(({ name }) =>
    suggestion.mutate(name, {
      onSuccess: finish,
      onError: (error) =>
        isAboutName(error) && form.setError('name', { message: errorText(error) }),
    }),
  );

  return (
    <Sheet
      tall
      title={t('poll.suggest.title')}
      onClose={onClose}
      footer={
        <>
          {!isAboutName(suggestion.error) && <FailureNotice error={suggestion.error} />}
          <Button
            look="accent"
            label={t('poll.suggest.send')}
            busy={suggestion.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Column style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <TextField
          control={form.control}
          name="name"
          label={t('dog.fields.name')}
          placeholder={t('poll.suggest.example')}
          hint={t('poll.suggest.hint')}
          limit={POLL_RULES.longestName}
          autoCapitalize="words"
          autoCorrect={false}
          trailing={
            <IconButton
              icon="dice"
              label={t('poll.suggest.surprise')}
              onPress={() => fillIn(anyOf(nameIdeas(poll)))}
            />
          }
        />
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space.lg, paddingTop: space.sm }}
      >
        <NameIdeas names={nameIdeas(poll, typed)} chosen={typed} onChoose={fillIn} />
      </ScrollView>
    </Sheet>
  );
}
