import type { Dog } from '@kapitaso/contract/dogs';
import { TEXT_LIMITS } from '@kapitaso/contract/limits';
import type { PostReference } from '@kapitaso/contract/moderation';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner, size } from '@/design/tokens';
import { reasonsFor, reportFormSchema, subjectOf } from '@/domain/forms/reportForm';
import { useSendReport } from '@/hooks/moderation/useReporting';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/hooks/useGoBack';

import { ReasonChoices } from './ReasonChoices';

interface ReportFormProps {
  dog: Dog;
  post: PostReference;
  /** "This dog is alive", said of a memorial. */
  alive: boolean;
}

export function ReportForm({ dog, post, alive }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const backTo = `/dogs/${dog.id}`;
  const goBack = useGoBack(backTo);
  const send = useSendReport(dog);
  const subject = alive ? 'alive' : subjectOf(post);
  const question = t(`reports.question.${subject}`);
  const { control, submitOnce } = useDraftForm(
    `report:${subject}:${post.activityId ?? post.messageId ?? post.photoKey ?? dog.id}`,
    reportFormSchema,
    alive ? { reason: 'incorrectInfo', note: t('reports.aliveNote') } : { reason: null, note: '' },
  );
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const submit = submitOnce((report) => {
    send({ ...report, ...post });
    goBack();
  });

  return (
    <Screen
      title={t('reports.title')}
      backTo={backTo}
      footer={<Button icon="flag" label={t('reports.send')} onPress={submit} />}
    >
      <Row gap="md">
        <Photo
          photo={post.photoKey ?? dog.photoKeys[0]}
          size="thumb"
          guarded
          style={{ width: size.button, height: size.button, borderRadius: corner.tile }}
        />
        <Column fill gap="xs">
          <Text variant="subheading">{dog.name ?? t('dog.unnamed')}</Text>
          <Fact icon="lock-closed" text={t('reports.anonymous')} />
        </Column>
      </Row>
      {!alive && (
        <Field label={question} error={fieldState.error?.message}>
          <ReasonChoices
            label={question}
            reasons={reasonsFor(dog, post)}
            chosen={reason.value}
            canHide={dog.kind === 'stray' && subject === 'profile'}
            onChoose={reason.onChange}
          />
        </Field>
      )}
      <TextField
        control={control}
        name="note"
        multiline
        limit={TEXT_LIMITS.reportNote}
        placeholder={t('reports.noteExample')}
        {...(alive
          ? { label: question, hint: t('reports.aliveHint') }
          : { label: t('dog.fields.note'), optional: true })}
      />
    </Screen>
  );
}
