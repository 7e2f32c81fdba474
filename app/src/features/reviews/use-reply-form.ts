import { replyFormSchema, type ReviewDetail } from '@local-seo/core/api/reviews';
import { findConcerns } from '@local-seo/core/reviews/privacy';
import { bundledSuggester, neutralWording } from '@local-seo/core/reviews/suggester';
import { useEffect, useRef, useState } from 'react';

import { hasCode } from '../../platform/api';
import { useOnline } from '../../platform/online';
import { confirm } from '../../ui/confirm';
import { useForm } from '../../ui/form';
import { refreshAfterWrite, useWrite } from '../../ui/use-write';
import { useConsent } from './consent';
import { inTurn, setDeviceDraft, useDeviceDraft } from './device-drafts';
import { api, show, useReplySettings } from './queries';
import { describeConcerns } from './wording';

const MOST_OFFERS_REMEMBERED = 20;

export interface EditorProps {
  review: ReviewDetail;
  /** The version of the reply that the user chose to edit. Replacing any other takes a question. */
  editedVersion: string | undefined;
  onType: () => void;
  onDone: () => void;
}

export function useReplyForm({ review, editedVersion, onType, onDone }: EditorProps) {
  const { id: reviewId, draft, reply } = review;
  const params = { reviewId };
  const online = useOnline();
  const withConsent = useConsent(review);
  const typed = useDeviceDraft(reviewId);
  const [offered, setOffered] = useState<string[]>([]);
  const [isRefused, setRefused] = useState(false);
  const context = {
    ...review,
    ...useReplySettings(),
    avoid: [...offered, ...review.recentReplies],
  };

  async function isConfirmed(text: string) {
    const concerns = describeConcerns(findConcerns(text, context));
    const privacy = {
      title: 'Send with private details?',
      message: `Anyone can read a reply on Google.\n\n${concerns.join('\n')}`,
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (concerns.length > 0 && !(await confirm(privacy))) return false;
    if (!reply || reply.version === editedVersion) return true;
    const message = `Google holds one reply for each review. Yours would replace this:\n\n“${reply.text}”`;
    return confirm({
      title: 'Replace the reply on Google?',
      message,
      confirmLabel: 'Replace it',
      danger: true,
    });
  }

  // The form follows the stored draft only until the user types, so no refetch overwrites them.
  const form = useForm({
    schema: replyFormSchema,
    initial: { text: (typed ?? draft?.text) || (editedVersion && reply?.text) || '' },
    async submit({ text }) {
      setRefused(false);
      if (!(await isConfirmed(text))) return;
      const send = async () => {
        const body = { text, replaces: reply?.version };
        const sent = await api('PUT /reviews/{reviewId}/reply', { params, body });
        await show(sent);
        setDeviceDraft(reviewId, undefined);
        onDone();
        return sent;
      };
      // On any refusal the server has kept the draft, and may know of a reply that we do not.
      setRefused(!(await withConsent(() => inTurn(send)).catch(refetchAndThrow)));
    },
  });
  const { text } = form.values;
  const latestText = useRef(text);
  useEffect(() => void (latestText.current = text), [text]);

  function write(next: string) {
    form.set('text', next);
    setDeviceDraft(reviewId, next);
    onType();
  }

  /** Puts ready-made text in the field, asking first if that would lose the user's own. */
  async function offer(next: string) {
    const own = latestText.current.trim();
    const question = {
      title: 'Replace what you wrote?',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep mine',
    };
    if (own && !offered.includes(own) && !(await confirm(question))) return;
    setOffered([next, ...offered].slice(0, MOST_OFFERS_REMEMBERED));
    write(next);
  }

  const suggest = useWrite(
    async () => {
      if (!online) return bundledSuggester.suggest(context);
      const body = { offered: offered.map((one) => one.slice(0, 2000)) };
      return api('POST /reviews/{reviewId}/suggestion', { params, body }).catch(
        (error: unknown) => {
          if (hasCode(error, 'unavailable')) return bundledSuggester.suggest(context);
          throw error;
        },
      );
    },
    { refresh: false, onSuccess: (suggestion) => offer(suggestion.text) },
  );

  return {
    form,
    write,
    offer,
    suggest,
    isRefused,
    isSuggested: offered.includes(text),
    isOnlyOnDevice: typed !== undefined,
    concerns: findConcerns(text, context),
    neutral: () => neutralWording(text, context),
    async discard() {
      const isOwn = text.trim() !== '' && text !== reply?.text && !offered.includes(text);
      const question = { title: 'Discard this draft?', confirmLabel: 'Discard', danger: true };
      if (isOwn && !(await confirm(question))) return;
      write('');
      onDone();
    },
  };
}

function refetchAndThrow(error: unknown): never {
  refreshAfterWrite();
  throw error;
}
