import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatNumber } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy';
import { EmptyState } from '../../ui/empty-state';
import { ExternalLink } from '../../ui/external-link';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { radius } from '../../ui/tokens';
import { useWrite } from '../../ui/use-write';
import { printHtml, shareText } from './print';
import { CARD_WORDS, cardsHtml, qrCode } from './qr-card';
import { api } from './queries';

/** Past this, a list is no way to choose; the switcher has a search. */
const MOST_CHOICES = 25;

interface Link {
  locationId: string;
  title: string;
  url: string;
}

function LinkCard({ links }: { links: [Link, ...Link[]] }) {
  const [chosenId, choose] = useState<string>();
  const link = links.find(({ locationId }) => locationId === chosenId) ?? links[0];
  const { viewBox, path } = qrCode(link.url);
  const print = useWrite((some: Link[]) => printHtml(cardsHtml(some)), { refresh: false });
  const options = links.map(({ locationId, title }) => ({ value: locationId, label: title }));
  return (
    <>
      {links.length > MOST_CHOICES && (
        <Text variant="label" tone="muted">
          For another location’s card, choose it in the switcher above.
        </Text>
      )}
      {links.length > 1 && links.length <= MOST_CHOICES && (
        <Select label="Location" options={options} value={link.locationId} onChange={choose} />
      )}
      <Card style={{ alignItems: 'center' }}>
        <Text bold align="center">
          {link.title}
        </Text>
        <Text variant="title" align="center">
          {CARD_WORDS.headline}
        </Text>
        {/* Dark on white in either theme, as scanners expect. */}
        <View
          accessible
          role="img"
          aria-label="QR code of the review link"
          style={{ backgroundColor: '#FFFFFF', borderRadius: radius.control }}
        >
          <Svg width={224} height={224} viewBox={viewBox}>
            <Path d={path} fill="#000000" />
          </Svg>
        </View>
        <Text tone="muted" align="center">
          {CARD_WORDS.request}
        </Text>
        <Row>
          <ExternalLink url={link.url} label="Open the review form" />
        </Row>
        <Row wrap justify="center">
          <Button
            variant="primary"
            label="Copy link"
            icon={Copy}
            onPress={() => copyText(link.url, 'Link')}
          />
          {shareText && (
            <Button
              label="Share"
              icon={Share}
              onPress={() =>
                shareText?.(`How did we do? Review ${link.title} on Google: ${link.url}`)
              }
            />
          )}
          <Button label="Print card" icon={Printer} onPress={() => print.mutate([link])} />
          {links.length > 1 && (
            <Button
              label={`Print all ${formatNumber(links.length)}`}
              busy={print.isPending}
              onPress={() => print.mutate(links)}
            />
          )}
        </Row>
      </Card>
    </>
  );
}

export function AskScreen() {
  const query = useQuery(api.query('GET /reviews/links', { query: useSelection() }));
  return (
    <Screen
      narrow
      title="Ask for reviews"
      subtitle="Give every customer the same link. Google forbids asking only the happy ones, and offering rewards."
    >
      <QueryView query={query}>
        {(all) => {
          const [first, ...rest] = all.flatMap(({ url, ...link }) => (url ? { ...link, url } : []));
          return first ? (
            <LinkCard links={[first, ...rest]} />
          ) : (
            <EmptyState
              icon={QrCode}
              title="No review link yet"
              message="Google gives a profile its link once it is verified."
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
