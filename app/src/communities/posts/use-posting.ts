import { type Attachment, uploadNow } from '@coached/client/media/attachment';
import type { Shared } from '@coached/domain/communities/post';
import { createPost, type NewPost } from '@coached/domain/communities/post-routes';
import { aspectRatioOf } from '@coached/domain/media/limits';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useClient } from '../../sync/use-client.ts';
import { useDraftText } from '../../sync/use-draft-text.ts';
import { useRefresh } from '../use-community-call.ts';

interface Extras {
  attachment?: Attachment;
  shared?: Shared;
}

export interface Posting {
  text: string;
  setText: (text: string) => void;
  sending: UseMutationResult<void, Error, Extras>;
}

/** A post or comment being written. Its text is kept until the server has it, and a retry makes no copy. */
export function usePosting(
  place: Pick<NewPost, 'communityId' | 'parentId'>,
  onPosted?: () => void,
): Posting {
  const client = useClient();
  const refresh = useRefresh();
  const name = `post ${place.parentId ?? place.communityId}`;
  const [text, setText] = useDraftText(name);
  const [triedId, setTriedId] = useDraftText(`${name} id`);
  const sending = useMutation({
    async mutationFn({ attachment, shared }: Extras) {
      const id = triedId || client.newId();
      setTriedId(id);
      await client.api.call(createPost, {
        ...place,
        id,
        text: text.trim(),
        imageKey: attachment ? await uploadNow(client, attachment) : null,
        aspectRatio: attachment ? aspectRatioOf(attachment) : null,
        shared: shared ?? null,
      });
      setText('');
      setTriedId('');
      await refresh();
    },
    onSuccess: onPosted,
  });
  return { text, setText, sending };
}
