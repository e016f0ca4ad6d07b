import { createDeviceStore } from './deviceStore';

type Draft = Record<string, unknown>;

export interface PhotoDestination {
  draftKey: string;
  field: string;
}

interface DraftsState {
  drafts: Record<string, Draft | undefined>;
  /** Where the photo being taken belongs, in case Android ends the app behind the camera. */
  awaitingPhoto: PhotoDestination | null;
}

const useDrafts = createDeviceStore<DraftsState>({
  name: 'drafts',
  version: 1,
  initial: { drafts: {}, awaitingPhoto: null },
});

export const readDraft = (key: string): Draft | undefined => useDrafts.getState().drafts[key];

/** Saving `undefined` discards the draft. */
export function saveDraft(key: string, draft: Draft | undefined): void {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

export function discardDrafts(isUnwanted: (key: string) => boolean): void {
  useDrafts.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !isUnwanted(key))),
  }));
}

export const awaitedPhoto = (): PhotoDestination | null => useDrafts.getState().awaitingPhoto;

export function awaitPhoto(awaitingPhoto: PhotoDestination | null): void {
  useDrafts.setState({ awaitingPhoto });
}
