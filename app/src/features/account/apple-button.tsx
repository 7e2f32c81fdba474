import type { AuthIntent } from '@local-seo/core/api/auth';

import { Button } from '../../ui/button';
import { useAuthFlow } from '../auth/auth-flow';

/** On Android and the web, Apple's sign-in is a page. `apple-button.ios.tsx` has the sheet. */
export function AppleButton({ intent }: { intent: AuthIntent }) {
  const flow = useAuthFlow('apple', intent);
  return (
    <Button write label="Continue with Apple" busy={flow.isPending} onPress={() => flow.mutate()} />
  );
}
