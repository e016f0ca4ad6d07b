import { write } from '../../../jest/scriptedNetwork';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import '@/i18n/setup';
import { replies } from '@/services/cache/client';
import { readDraft, saveDraft } from '@/stores/drafts';
import { prefer, usePreferences } from '@/stores/preferences';
import { addPet, NEW_PET_DRAFT } from '@/stores/private/pets';
import { keepSession } from '@/stores/session';

import { useAccountDeletion } from './useAccountActions';

jest.useFakeTimers();

const wrapper = ({ children }) => (
  <QueryClientProvider client={replies}>{children}</QueryClientProvider>
);

test('a deleted account leaves no pin or half-written post behind, and its pets’ drafts stay', async () => {
  keepSession({ userId: 'nena', token: 'token', isAnonymous: true });
  const kept = [NEW_PET_DRAFT, `farewell:${addPet({ name: 'Choco' }).id}`];
  const drafts = ['tag', 'report:profile:tagpi', ...kept];
  drafts.forEach((key) => saveDraft(key, { note: 'Half written' }));
  prefer({ lastArea: [121, 14, 122, 15], lastBarangay: { code: '1381300122' } });

  const { result } = renderHook(useAccountDeletion, { wrapper });
  await act(() => result.current.mutateAsync());
  expect(write).toHaveBeenCalledWith('DELETE', '/account', undefined);
  expect(drafts.filter(readDraft)).toEqual(kept);
  expect(usePreferences.getState()).toMatchObject({ lastArea: null, lastBarangay: null });
});
