import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentField } from '@/components/form/MomentField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, textStyles } from '@/design/tokens';
import { Unreachable } from '@/domain/failures';
import type { StoryForm } from '@/hooks/alaala/useStoryForm';
import { useNow } from '@/hooks/useTimeWords';

const PROMPTS = ['met', 'habit', 'loved', 'missed'] as const;

interface StoryFieldsProps {
  form: StoryForm;
  hint?: string;
  withPrompts?: boolean;
}

export function StoryFields({ form, hint, withPrompts }: StoryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = manilaDate(useNow());
  return (
    <>
      <Column>
        <TextField
          control={form.control}
          name="story"
          label={t('alaala.story.title')}
          placeholder={t('farewell.example')}
          hint={hint}
          limit={TEXT_LIMITS.story}
          multiline
          style={{ height: 168, lineHeight: textStyles.prose.lineHeight }}
        />
        {withPrompts && (
          <>
            <Text variant="badge" colour="muted" style={{ paddingTop: space.sm }}>
              {t('farewell.promptsLabel')}
            </Text>
            <Row wrap style={{ columnGap: 6, rowGap: 0 }}>
              {PROMPTS.map((prompt) => {
                const opening = t(`farewell.prompts.${prompt}`);
                return (
                  <Chip key={prompt} label={`${opening}…`} onPress={() => form.begin(opening)} />
                );
              })}
            </Row>
          </>
        )}
      </Column>
      <MomentField
        control={form.control}
        name="passedOn"
        mode="date"
        label={t('farewell.passedOn')}
        latest={endOfDay(parseISO(today))}
        optional
      />
    </>
  );
}

export function StorySubmit({ form, label }: { form: StoryForm; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.error instanceof Unreachable ? (
        <Notice role="alert" tone="accent" icon="cloud-offline" text={t('farewell.offline')} />
      ) : (
        <FailureNotice error={form.error} />
      )}
      <Button label={label} busy={form.saving} onPress={form.submit} />
    </>
  );
}
