import {useEffect, useRef, useState} from 'react';
import {newId} from '../../../device/newId';
import type {PickedPhoto} from '../../../device/photoPicker';
import {postPhoto} from '../../../services/photos.api';
import {codeOf, isTemporary, type FailureCode} from '../../../utils/apiError';

export interface Draft {
  /** Kept across retries, so that the server takes the photo once. */
  id: string;
  photo: PickedPhoto;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  failure?: FailureCode;
}

/** Faults of the file itself, which sending it again cannot mend. */
const UNFIT: FailureCode[] = [
  'not_an_image',
  'image_damaged',
  'image_too_large',
];

interface Drafts {
  drafts: Draft[];
  /** Those that the server may yet take. */
  sendable: Draft[];
  add: (photos: PickedPhoto[]) => void;
  remove: (draft: Draft) => void;
  /** Sends the sendable in order, and gives how many were posted. Those stop being drafts. */
  sendAll: () => Promise<number>;
}

/** The photos chosen for a class and not posted yet. Their temporary files go when they do. */
export function useDrafts(classId: string): Drafts {
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const held = useRef(new Set<PickedPhoto>());
  useEffect(() => {
    const photos = held.current;
    return () => {
      for (const photo of photos) void photo.discard();
      photos.clear();
    };
  }, []);

  const update = ({id, photo}: Draft, state: Partial<Draft>): void =>
    setDrafts(all =>
      all.map(draft => (draft.id === id ? {id, photo, ...state} : draft)),
    );
  const remove = ({id, photo}: Draft): void => {
    if (held.current.delete(photo)) void photo.discard();
    setDrafts(all => all.filter(draft => draft.id !== id));
  };

  const sendable = drafts.filter(
    ({failure}) => !failure || !UNFIT.includes(failure),
  );

  return {
    drafts,
    sendable,
    remove,
    add(photos) {
      for (const photo of photos) held.current.add(photo);
      const added = photos.map(photo => ({id: newId(), photo}));
      setDrafts(all => [...all, ...added]);
    },
    async sendAll() {
      let posted = 0;
      for (const draft of sendable) {
        if (!held.current.has(draft.photo)) continue;
        update(draft, {progress: 0});
        try {
          await postPhoto(classId, draft, progress =>
            update(draft, {progress}),
          );
          posted++;
          remove(draft);
        } catch (error) {
          const failure = codeOf(error);
          update(draft, {failure});
          // The rest would only fail the same way, slowly.
          if (isTemporary(failure)) break;
        }
      }

      return posted;
    },
  };
}
