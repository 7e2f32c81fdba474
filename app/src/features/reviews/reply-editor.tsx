import type { Review } from '@local-seo/core/api/reviews';
import {
  fillSavedReply,
  MAX_DRAFT_LENGTH,
  MAX_REPLY_BYTES,
  replyBytes,
} from '@local-seo/core/reviews/reply';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { hasCode, messageOf } from '../../platform/api';
import { formatNumber } from '../../platform/format';
import { useOnline } from '../../platform/online';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy';
import { TextField } from '../../ui/field';
import { Menu } from '../../ui/select';
import { Row } from '../../ui/stack';
import { useWrite } from '../../ui/use-write';
import { PrivacyWarning } from './privacy-warning';
import { api, show, useReplySettings } from './queries';
import { SavedReplyPicker } from './saved-reply-picker';
import { useShortcuts } from './shortcuts';
import { useReplyForm, type EditorProps } from './use-reply-form';
import { failureMessages } from './wording';

function ApprovalNotice({ review: { id, draft } }: { review: Review }) {
  const isManager = useCan('manager');
  const sendBack = useWrite(
    () => api('DELETE /reviews/{reviewId}/approval', { params: { reviewId: id } }),
    { onSuccess: show },
  );
  if (draft?.state === 'returned') {
    return (
      <Banner
        tone="warning"
        title="Sent back"
        message="A manager asked for changes before this goes out."
      />
    );
  }
  if (draft?.state !== 'awaitingApproval') return null;
  return isManager ? (
    <Banner
      title="Awaiting approval"
      message={`${draft.by?.name ?? 'A former member'} wrote this reply.`}
      action={{
        label: 'Send back',
        write: true,
        busy: sendBack.isPending,
        onPress: () => sendBack.mutate(),
      }}
    />
  ) : (
    <Banner title="Awaiting approval" message="If you change it, submit it again." />
  );
}

export function ReplyEditor(props: EditorProps) {
  const { review } = props;
  const { draft, reply } = review;
  const { form, suggest, ...editor } = useReplyForm(props);
  const { text } = form.values;
  const field = useRef<TextInput>(null);
  const online = useOnline();
  const isManager = useCan('manager');
  const mustWait = useReplySettings().requireApproval && !isManager;
  const isSubmitted = draft?.state === 'awaitingApproval';
  const canSend =
    online && !review.removedAt && !(mustWait && isSubmitted && draft.text === text.trim());
  const askForSuggestion = () => suggest.isPending || suggest.mutate();
  useShortcuts({
    s: askForSuggestion,
    r: () => field.current?.focus(),
    send: () => canSend && form.submit(),
  });

  const copy = { label: 'Copy reply', icon: Copy, onPress: () => copyText(text.trim(), 'Reply') };
  const cause = hasCode(form.failure, 'reply_would_overwrite') ? 'unseenReply' : draft?.failure;
  const failure =
    form.failure && cause !== 'unseenReply'
      ? messageOf(form.failure)
      : cause && failureMessages[cause];
  const bytes = replyBytes(text);

  function hint() {
    if (!online) return 'Sending needs a connection. Your draft is saved on this device.';
    if (bytes > MAX_REPLY_BYTES * 0.8)
      return `${formatNumber(bytes)} of ${formatNumber(MAX_REPLY_BYTES)} bytes`;
    if (!text.trim()) return 'Replies are public on Google.';
    if (editor.isOnlyOnDevice) return 'Draft saved on this device.';
    return draft ? 'Draft saved.' : 'Replies are public on Google.';
  }

  return (
    <Card>
      <ApprovalNotice review={review} />
      <TextField
        ref={field}
        multiline
        label="Your reply"
        hint={hint()}
        maxLength={MAX_DRAFT_LENGTH}
        readOnly={form.busy}
        {...form.text('text')}
        onChangeText={editor.write}
        style={{ minHeight: 168 }}
      />
      {editor.concerns.length > 0 && (
        <PrivacyWarning
          concerns={editor.concerns}
          neutral={editor.neutral()}
          onUse={editor.write}
        />
      )}
      {editor.isRefused && (
        <Banner
          title="Kept as a draft"
          message="Replies are not allowed, so nothing was sent. You can copy it and paste it on Google yourself."
          action={copy}
        />
      )}
      {!!failure && !editor.isRefused && (
        <Banner tone="negative" title="Not sent" message={failure} action={copy} />
      )}
      <Row wrap justify="space-between">
        <Row wrap style={{ maxWidth: '100%' }}>
          <Button
            label={editor.isSuggested ? 'Another wording' : 'Suggest reply'}
            icon={Sparkles}
            busy={suggest.isPending}
            onPress={askForSuggestion}
          />
          <SavedReplyPicker
            current={text}
            onPick={(saved) => editor.offer(fillSavedReply(saved, review.business))}
          />
          {(!!text || !!reply) && (
            <Menu
              label="Draft actions"
              items={[
                copy,
                { label: 'Discard draft', icon: Trash, danger: true, onPress: editor.discard },
              ]}
            />
          )}
        </Row>
        <Button
          variant="primary"
          icon={Send}
          label={
            mustWait
              ? 'Submit for approval'
              : isSubmitted && isManager
                ? 'Approve and send'
                : 'Send'
          }
          disabled={!canSend}
          busy={form.busy}
          onPress={form.submit}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Card>
  );
}
