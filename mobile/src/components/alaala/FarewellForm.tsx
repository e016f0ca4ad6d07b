import type { Href } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner } from '@/design/tokens';
import { farewellDraftKey } from '@/domain/memorials';
import { useStoryForm, type SaveStory } from '@/hooks/alaala/useStoryForm';

import { DuskSky } from './DuskSky';
import { Niche } from './Niche';
import { StoryFields, StorySubmit } from './StoryFields';

interface FarewellFormProps {
  departed: { id: string; name: string | null; photo: string | null | undefined };
  backTo: Href;
  submitLabel: string;
  hint?: string;
  save: SaveStory;
  beforeSaving?: (proceed: () => void) => void;
  /** Says what sending the form will do. */
  children: ReactNode;
}

/** The memorial form, for a dog of the street and for one's own pet. */
export function FarewellForm({
  departed: { id, name, photo },
  backTo,
  submitLabel,
  hint,
  save,
  beforeSaving,
  children,
}: FarewellFormProps): ReactElement {
  const { t } = useTranslation();
  const page = useRef<ScrollView>(null);
  const form = useStoryForm({
    draftKey: farewellDraftKey(id),
    save,
    beforeSaving,
    onWrongDate: () => page.current?.scrollToEnd({ animated: false }),
  });
  return (
    <Screen
      title={t('farewell.title')}
      backTo={backTo}
      scrollRef={page}
      footer={<StorySubmit form={form} label={submitLabel} />}
    >
      <DuskSky style={{ borderRadius: corner.card }}>
        <Row gap="lg" pad="lg">
          <Niche photo={photo} width={72} />
          <Column fill gap="xs">
            <Text role="heading" variant="heading" colour="onPhoto">
              {name ? t('farewell.goodbye', { name }) : t('farewell.goodbyeUnnamed')}
            </Text>
            <Text colour="onPhoto">{t('farewell.condolence')}</Text>
          </Column>
        </Row>
      </DuskSky>
      {children}
      <StoryFields form={form} hint={hint} withPrompts />
    </Screen>
  );
}
