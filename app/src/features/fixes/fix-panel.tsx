import { valueProblem } from '@local-seo/core/fixes';
import Wrench from 'lucide-react-native/icons/wrench';

import { go } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { QueryView } from '../../ui/query-view';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { api, startFixes, useFixes } from './queries';
import { Receipt } from './receipt';

interface Props {
  siteId: string;
  issueId: string;
  /** Whether the issue can be fixed now: counted, and neither fixed nor being fixed. */
  isOpen: boolean;
  /** The proposed value as it stands on screen, saved or not. */
  value: string;
}

/** The screen around it is the before-and-after, so Fix goes straight on unless there is more to ask. */
function FixButton({ siteId, issueId, value }: Props) {
  const fix = useWrite(async () => {
    const { items, connection } = await api('GET /sites/{siteId}/fixes/preview', {
      params: { siteId },
      query: { issue: issueId },
    });
    const [item] = items;
    if (
      !item ||
      item.obstacle ||
      connection?.type === 'webflow' ||
      valueProblem(item.kind, value)
    ) {
      return go('FixPreview', { siteId, issue: issueId, value: value || undefined });
    }
    const { orderId } = await startFixes(siteId, { items: [{ issueId, value }] });
    if (orderId) go('Checkout', { orderId });
  });
  return (
    <Stack gap={8} align="flex-start">
      <Button
        write
        variant="primary"
        icon={Wrench}
        label="Fix"
        busy={fix.isPending}
        onPress={fix.mutate}
      />
      <Text variant="label" tone="muted">
        Changes your live site, and can be undone. If there is anything to pay, you see the price
        first.
      </Text>
    </Stack>
  );
}

/** On an issue's screen: Fix, and the receipt of its latest fix. */
export function FixPanel(props: Props) {
  const fixes = useFixes(props.siteId, { issue: props.issueId });
  const mayFix = useCan('manager');
  return (
    <QueryView query={fixes} skeleton={null}>
      {({ items: [latest] }) => (
        <>
          {props.isOpen &&
            latest?.state !== 'needsConfirmation' &&
            (mayFix ? (
              <FixButton {...props} />
            ) : (
              <Text variant="label" tone="muted">
                Managers and owners can fix this.
              </Text>
            ))}
          {latest && latest.state !== 'awaitingPayment' && (
            <Card>
              <Receipt siteId={props.siteId} fix={latest} title="Receipt" />
            </Card>
          )}
        </>
      )}
    </QueryView>
  );
}
