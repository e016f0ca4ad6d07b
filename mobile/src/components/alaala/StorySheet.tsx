import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { Story } from '@/domain/forms/storyForms';
import { useStoryForm, type SaveStory } from '@/hooks/alaala/useStoryForm';

import { StoryFields, StorySubmit } from './StoryFields';

interface StorySheetProps {
  /** The dog's, or the pet's. */
  id: string;
  told: Story;
  save: SaveStory;
  onClose: () => void;
}

export function StorySheet({ id, told, save, onClose }: StorySheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useStoryForm({
    draftKey: `story:${id}`,
    told,
    save: async (story) => {
      await save(story);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('alaala.story.edit')}
      onClose={onClose}
      footer={<StorySubmit form={form} label={t('common.save')} />}
    >
      <StoryFields form={form} />
    </Sheet>
  );
}
