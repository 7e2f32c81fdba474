import { useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { goToPath, useParams } from '../../navigation/go';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { finishAuth } from './auth-flow';

export function AuthFinishScreen() {
  const params = useParams('AuthFinish');
  // A ticket works once, and Android delivers the link twice.
  const started = useRef(false);
  useEffect(() => {
    if (started.current) return;
    started.current = true;
    void finishAuth(params).then((path) => goToPath(path, { replace: true }));
  }, [params]);
  return (
    <Stack grow align="center" justify="center">
      <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
      <Text tone="muted">One moment…</Text>
    </Stack>
  );
}
