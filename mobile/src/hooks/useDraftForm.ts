import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type SubmitErrorHandler,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { FormProblem } from '@/domain/forms/formFields';
import { i18n } from '@/i18n/setup';
import { readDraft, saveDraft } from '@/stores/drafts';

function problemText(issue: z.core.$ZodIssue): string {
  const params: { problem?: FormProblem; limit?: number } =
    (issue.code === 'custom' && issue.params) || {};
  return i18n.t(`form.problems.${params.problem ?? 'invalid'}`, { limit: params.limit ?? 0 });
}

/** Checks a form against the schemas that the server uses, and words the errors itself. */
function translatedResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    // The browser app's content security policy forbids the code that zod would generate.
    const result = schema.safeParse(values, { jitless: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors = result.error.issues.map((issue) => [
      issue.path[0],
      { type: issue.code, message: problemText(issue) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors.reverse()) as FieldErrors<Input> };
  };
}

export interface DraftForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  discardDraft: () => void;
  /** `handleSubmit` for a save that cannot fail: it discards the draft, and ignores a double tap. */
  submitOnce: (
    onValid: (values: Output) => void,
    onInvalid?: SubmitErrorHandler<Input>,
  ) => () => Promise<unknown>;
}

/** A validated form whose every change is saved under `draftKey` (null saves nothing). */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string | null,
  schema: z.ZodType<Output, Input>,
  blank: NoInfer<Input>,
): DraftForm<Input, Output> {
  const [defaultValues] = useState(
    () => ({ ...blank, ...(draftKey && readDraft(draftKey)) }) as DefaultValues<Input>,
  );
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: translatedResolver(schema),
  });
  const { subscribe } = form;

  useEffect(() => {
    if (!draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && saveDraft(draftKey, { ...values }),
    });
  }, [draftKey, subscribe]);

  const submitted = useRef(false);
  const discardDraft = (): void => void (draftKey && saveDraft(draftKey, undefined));

  return {
    ...form,
    discardDraft,
    submitOnce: (onValid, onInvalid) => () =>
      form.handleSubmit((values) => {
        if (submitted.current) return;
        submitted.current = true;
        onValid(values);
        discardDraft();
      }, onInvalid)(),
  };
}
