import { useState } from 'react';

import { answers, probeServer } from '../../platform/online';
import { queryClient } from '../../platform/query-cache';
import { serverAddress } from '../../platform/server-address';
import { setSessionToken } from '../../platform/session-token';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { Sheet } from '../../ui/sheet';

function originOf(typed: string) {
  const text = typed.trim();
  try {
    return new URL(/^https?:\/\//i.test(text) ? text : `https://${text}`).origin;
  } catch {
    return null;
  }
}

/** Lets a phone choose whose server it signs in to. */
export function ServerSetting({ onChange }: { onChange: (origin: string) => void }) {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function save() {
    const origin = originOf(typed ?? '');
    if (!origin) return setError('Enter an address such as seo.example.com.');
    setBusy(true);
    const found = await answers(origin);
    setBusy(false);
    if (!found) return setError('No Local SEO server answers at that address.');
    // One server's token must never reach another.
    await setSessionToken(null);
    onChange(origin);
    setTyped(null);
    await probeServer();
    await queryClient.resetQueries();
  }

  return (
    <>
      <Button
        variant="quiet"
        label={`Server: ${serverAddress().replace('https://', '')}`}
        onPress={() => setTyped(serverAddress())}
      />
      <Sheet
        open={typed !== null}
        title="Server"
        onClose={() => setTyped(null)}
        footer={<Button variant="primary" label="Use this server" busy={busy} onPress={save} />}
      >
        <TextField
          label="Server address"
          hint="The address at which you open the dashboard in a browser."
          error={error}
          value={typed ?? ''}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={save}
          inputMode="url"
          autoCapitalize="none"
        />
      </Sheet>
    </>
  );
}
