import { type Post, postForm } from '@coached/domain/communities/post';
import {
  deletePost,
  editPost,
  reportPost,
  setPinned,
} from '@coached/domain/communities/post-routes';
import { setBlocked } from '@coached/domain/communities/routes';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { Menu } from '../../ui/menu.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { BanDialog } from '../moderation/ban-dialog.tsx';
import { useCommunityCall } from '../use-community-call.ts';

function EditDialog({ shown, onClose }: { shown: Post; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const call = useCommunityCall();
  const form = useSchemaForm(postForm, { text: shown.text });
  return (
    <SaveDialog
      title={t('app.edit')}
      form={form}
      onSave={({ text }) => call(editPost, { postId: shown.id, text })}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="text"
        label={t(shown.parentId ? 'communities.comment' : 'communities.field')}
        multiline
      />
    </SaveDialog>
  );
}

export function PostMenu({
  shown,
  title,
  isModerator,
}: {
  shown: Post;
  title: string;
  isModerator: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const call = useCommunityCall();
  const { id: postId, author, pinned } = shown;
  const isAuthor = author.id === useViewer().id;
  const block = t('communities.block.action', { name: author.displayName });
  return (
    <Menu
      label={t('app.optionsFor', { name: title })}
      title={title}
      items={[
        isModerator &&
          !shown.parentId && {
            label: t(pinned ? 'communities.unpin' : 'communities.pin'),
            icon: Pin,
            onPress: () => attempt(call(setPinned, { postId, pinned: !pinned })),
          },
        isAuthor && {
          label: t('app.edit'),
          icon: Pencil,
          dialog: (close) => <EditDialog shown={shown} onClose={close} />,
        },
        !isAuthor &&
          !isModerator &&
          !shown.reported && {
            label: t('communities.report.action'),
            icon: Flag,
            dialog: (close) => (
              <Confirm
                title={t('communities.report.title')}
                text={t('communities.report.text')}
                confirm={t('communities.report.action')}
                onConfirm={() => call(reportPost, { postId })}
                onClose={close}
              />
            ),
          },
        !isAuthor && {
          label: block,
          icon: Ban,
          dialog: (close) => (
            <Confirm
              title={block}
              text={t('communities.block.text')}
              confirm={t('communities.block.confirm')}
              destructive
              onConfirm={() => call(setBlocked, { userId: author.id, blocked: true })}
              onClose={close}
            />
          ),
        },
        (isAuthor || isModerator) && {
          label: t('app.delete'),
          icon: Trash,
          destructive: true,
          dialog: (close) => <DeletePost postId={postId} onClose={close} />,
        },
        isModerator &&
          !isAuthor && {
            label: t('communities.members.ban', { name: author.displayName }),
            icon: UserX,
            destructive: true,
            dialog: (close) => (
              <BanDialog communityId={shown.communityId} person={author} onClose={close} />
            ),
          },
      ]}
    />
  );
}

export function DeletePost({
  postId,
  onClose,
}: {
  postId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const call = useCommunityCall();
  return (
    <Confirm
      title={t('communities.deleteTitle')}
      text={t('communities.deleteText')}
      confirm={t('app.delete')}
      destructive
      onConfirm={() => call(deletePost, { postId })}
      onClose={onClose}
    />
  );
}
