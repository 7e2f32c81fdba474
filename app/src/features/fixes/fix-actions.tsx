import type { Fix } from '@local-seo/core/api/fixes';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { go } from '../../navigation/go';
import { hasCode, messageOf } from '../../platform/api';
import { Button, type ButtonProps } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/stack';
import { useWrite } from '../../ui/use-write';
import { api } from './queries';
import { PUBLISH_WARNING } from './wording';

type ActionProps = Omit<ButtonProps, 'onPress'> & { run: () => Promise<unknown> };

export function Action({ run, ...button }: ActionProps) {
  const { mutate, isPending } = useWrite(run);
  return <Button write {...button} busy={isPending} onPress={mutate} />;
}

/** Without `fixId`, every fix of the site that this applies to. */
export const retry = (siteId: string, fixId?: string) =>
  api('POST /sites/{siteId}/fixes/retry', { params: { siteId }, body: { fixId } });

export async function publish(siteId: string, fixId?: string) {
  const title = 'Publish in Webflow?';
  if (!(await confirm({ title, message: PUBLISH_WARNING, confirmLabel: 'Publish' }))) return;
  await api('POST /sites/{siteId}/fixes/publish', { params: { siteId }, body: { fixId } });
}

async function undo({ id: fixId, undoPublishes }: Fix) {
  const send = (overwrite: boolean) =>
    api('POST /fixes/{fixId}/undo', { params: { fixId }, body: { overwrite } });
  const publishing = ' The page is published again, with any other unpublished edits to it.';
  const message = `The earlier value goes back on your site.${undoPublishes ? publishing : ''}`;
  if (!(await confirm({ title: 'Undo this fix?', message, confirmLabel: 'Undo fix' }))) return;
  try {
    await send(false);
  } catch (error) {
    if (!hasCode(error, 'live_value_changed') && !hasCode(error, 'provider_failed')) throw error;
    const question = { title: 'Undo anyway?', confirmLabel: 'Undo anyway', danger: true };
    if (await confirm({ ...question, message: messageOf(error) })) await send(true);
  }
}

export function FixActions({ siteId, fix }: { siteId: string; fix: Fix }) {
  const { state } = fix;
  const params = { fixId: fix.id };
  if (state === 'applying' || state === 'undoing' || state === 'undone') return null;
  return (
    <Row wrap style={{ maxWidth: '100%' }}>
      {state === 'failed' && <Action label="Retry" run={() => retry(siteId, fix.id)} />}
      {state === 'needsConfirmation' && (
        <Action label="Overwrite" run={() => api('POST /fixes/{fixId}/overwrite', { params })} />
      )}
      {state === 'awaitingPublish' && !fix.mayPublish && (
        <>
          <Action label="Publish page" run={() => publish(siteId, fix.id)} />
          <Action label="Check now" run={() => retry(siteId, fix.id)} />
        </>
      )}
      {state === 'reopened' && (
        <Button
          write
          label="Fix again"
          onPress={() => go('FixPreview', { siteId, issue: fix.issueId })}
        />
      )}
      {fix.canUndo && <Action icon={Undo2} label="Undo" run={() => undo(fix)} />}
      {fix.canDrop && (
        <Action
          label={state === 'needsConfirmation' ? 'Keep the live value' : 'Remove'}
          run={() => api('DELETE /fixes/{fixId}', { params })}
        />
      )}
    </Row>
  );
}
