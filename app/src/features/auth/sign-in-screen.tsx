import { useIsFocused, useRoute } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { go } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { setServerAddress } from '../../platform/server-address';
import { useOptionalMe } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Divider, Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { signInProblem, useAuthFlow } from './auth-flow';
import { GoogleAccess } from './google-access';
import { ServerSetting } from './server-setting';

const benefits = [
  {
    icon: ChartLine,
    text: 'Views, calls, clicks and directions, for one location or five hundred',
  },
  { icon: MessageSquare, text: 'Every review in one inbox, with a reply ready to edit' },
  { icon: SearchCheck, text: 'A real audit of your website, and fixes that are verified' },
];

export function SignInScreen() {
  const { desktop, gutter } = useLayout();
  const google = useAuthFlow('google', 'signIn');
  const problem = signInProblem.useValue();
  const signedIn = !!useOptionalMe();
  const focused = useIsFocused();
  const ownUrl = useRoute().name === 'SignIn';
  useEffect(() => {
    if (signedIn && focused && ownUrl) go('Dashboard');
  }, [signedIn, focused, ownUrl]);

  const column = { width: '100%', maxWidth: 440 } as const;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: gutter }}>
      <Stack
        gap={24}
        align="center"
        justify="center"
        style={desktop && { flexDirection: 'row', gap: 96 }}
      >
        <Stack gap={desktop ? 24 : 16} style={column}>
          <Row gap={12}>
            <Logo size={36} />
            <Text variant="section">Local SEO Dashboard</Text>
          </Row>
          <Text variant={desktop ? 'score' : 'metric'} heading={1}>
            See how customers find you on Google
          </Text>
          <Stack>
            {benefits.map(({ icon, text }) => (
              <Row key={text} gap={12}>
                <Icon icon={icon} tone="accent" />
                <Text variant={desktop ? 'body' : 'label'} tone="muted">
                  {text}
                </Text>
              </Row>
            ))}
          </Stack>
        </Stack>
        <Card style={[column, { padding: gutter, gap: 16 }]}>
          <Stack gap={4}>
            <Text variant="section" heading={2}>
              Sign in
            </Text>
            <Text variant="label" tone="muted">
              Use the Google account that manages your Business Profile. Free, with no card.
            </Text>
          </Stack>
          {!!problem && <Banner tone="warning" message={problem} />}
          <Stack gap={8}>
            <Button
              write
              variant="primary"
              label="Continue with Google"
              busy={google.isPending}
              onPress={() => google.mutate()}
            />
            <Slot name="signIn" />
          </Stack>
          <Divider />
          <GoogleAccess />
          {setServerAddress && <ServerSetting onChange={setServerAddress} />}
        </Card>
      </Stack>
    </ScrollView>
  );
}
