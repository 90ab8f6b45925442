import {
  mayDeleteComment,
  newCommentSchema,
  t,
  type Comment,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAddComment, useDeleteComment } from '../../../api/comments';
import { useNameOf } from '../../../api/flat';
import {
  Avatar,
  Card,
  Column,
  confirm,
  IconButton,
  Note,
  Panel,
  Row,
  showToast,
  Text,
  TextField,
  useDiscardGuard,
  useSubmit,
  useZodForm,
} from '../../../components';
import { joinParts } from '../../wording';
import { useAuthority } from '../wording';
import { useMoment } from './use-moment';

const styles = StyleSheet.create({
  said: { alignItems: 'flex-start' },
  input: { paddingVertical: 12, height: 48, textAlignVertical: 'top' },
  typing: { height: 90 },
});

function CommentCard({ comment }: { comment: Comment }): ReactNode {
  const { id, authorId, createdAt, text } = comment;
  const name = useNameOf()(authorId);
  const moment = useMoment()(createdAt);
  const mayDelete = mayDeleteComment(comment, useAuthority());
  const deleting = useDeleteComment();

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('Delete this comment?'),
      confirmLabel: t('Delete'),
      destructive: true,
    });
    if (isSure && (await deleting.attempt(id))) showToast(t('Comment deleted'));
  }

  return (
    <Card
      action={
        mayDelete && (
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={t('Delete the comment by {name}', { name })}
            onPress={() => void askAndDelete()}
          />
        )
      }
    >
      <Row style={styles.said}>
        <Avatar userId={authorId} name={name} size={32} />
        <Column gap={2} grow>
          <Text variant="caption" tone="muted">
            {joinParts(name, moment)}
          </Text>
          <Text variant="title" selectable>
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function CommentField({ entryId }: { entryId: string }): ReactNode {
  const form = useZodForm(newCommentSchema, { text: '' });
  const { submit, isDirty, isSubmitting, error } = useSubmit(
    form,
    useAddComment(entryId).run,
    () => form.reset(),
  );
  useDiscardGuard({ isDirty, isSaved: () => false });
  const label = t('Add a comment');
  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={label}
        placeholder={label}
        hideLabel
        multiline
        readOnly={isSubmitting}
        style={[styles.input, isDirty && styles.typing]}
        right={
          isDirty && (
            <IconButton
              icon="send"
              tone="accentText"
              label={t('Send the comment')}
              disabled={isSubmitting}
              onPress={submit}
            />
          )
        }
      />
      {error !== undefined && <Note isError text={error} />}
    </>
  );
}

export function Comments({
  entryId,
  comments,
}: {
  entryId: string;
  comments: Comment[];
}): ReactNode {
  return (
    <>
      {comments.length > 0 && (
        <Panel title={t('Comments')}>
          {comments.map((comment) => (
            <CommentCard key={comment.id} comment={comment} />
          ))}
        </Panel>
      )}
      <CommentField key={entryId} entryId={entryId} />
    </>
  );
}
