import { useMutation } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';

import { storyFormSchema, type Story } from '@/domain/forms/storyForms';
import { withOpening } from '@/domain/memorials';
import { useDraftForm } from '@/hooks/useDraftForm';
import { confirmByTouch } from '@/platform/haptics';

export type SaveStory = (story: Story) => Promise<void> | void;

export interface StoryForm {
  control: Control<Story, unknown, Story>;
  begin: (opening: string) => void;
  submit: () => void;
  saving: boolean;
  error: Error | null;
}

interface StoryFormOptions {
  draftKey: string;
  told?: Story;
  save: SaveStory;
  /** Has the last word on a valid story, and may ask the user first. */
  beforeSaving?: (proceed: () => void) => void;
  /** Unlike the story, the date cannot take the focus and so bring itself into view. */
  onWrongDate?: () => void;
}

const UNTOLD: Story = { story: '', passedOn: null };

/** The draft is kept until `save` has succeeded. */
export function useStoryForm({
  draftKey,
  told = UNTOLD,
  save,
  beforeSaving = (proceed) => proceed(),
  onWrongDate,
}: StoryFormOptions): StoryForm {
  const form = useDraftForm(draftKey, storyFormSchema, told);
  const saving = useMutation({
    mutationFn: async (story: Story) => save(story),
    onSuccess: () => {
      form.discardDraft();
      confirmByTouch();
    },
  });
  return {
    control: form.control,
    begin: (opening) => {
      form.setValue('story', withOpening(form.getValues('story'), opening), {
        shouldValidate: true,
      });
      form.setFocus('story');
    },
    submit: form.handleSubmit(
      (story) => beforeSaving(() => saving.mutate(story)),
      (errors) => !errors.story && onWrongDate?.(),
    ),
    saving: saving.isPending,
    error: saving.error,
  };
}
