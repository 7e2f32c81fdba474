import type { FixCandidate } from '@local-seo/core/api/fixes';
import { fitsSnippet } from '@local-seo/core/audit-snippet';
import { tidyValue, type FixKind } from '@local-seo/core/fixes';
import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy';
import { ExternalLink } from '../../ui/external-link';
import { TextField } from '../../ui/field';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';
import { htmlFor, manualSteps } from './manual-steps';
import { ValueLine } from './value-line';
import { describeTarget, kindNames } from './wording';

interface Props {
  item: FixCandidate;
  value: string;
  onEdit: (value: string) => void;
  isChosen: boolean;
  onChoose: (isChosen: boolean) => void;
  error: string | undefined;
  /** False when one reason holds for the whole list, and is said above it. */
  showsObstacle: boolean;
}

/** Only what needs attention, since a list may hold hundreds. */
function warningFor(kind: FixKind, value: string) {
  if (value === '') return 'The page gives nothing to draw on, so this needs your own words.';
  const isCut =
    (kind === 'metaTitle' && !fitsSnippet(value, 'title')) ||
    (kind === 'metaDescription' && !fitsSnippet(value, 'description'));
  return isCut ? 'Google will cut this short.' : undefined;
}

export function PreviewItem({
  item,
  value,
  onEdit,
  isChosen,
  onChoose,
  error,
  showsObstacle,
}: Props) {
  const { kind, obstacle } = item;
  const name = describeTarget(item);
  const tidy = tidyValue(value);
  const isAddress = kind === 'canonical';
  return (
    <Card>
      {obstacle === null ? (
        <Checkbox label={name} value={isChosen} onChange={onChoose} />
      ) : (
        <Text bold heading={2}>
          {name}
        </Text>
      )}
      <Row justify="space-between" align="flex-start">
        <Stack grow>
          <ValueLine label="Before" value={item.before} />
        </Stack>
        <ExternalLink
          url={item.imageUrl ?? item.pageUrl}
          label={item.imageUrl ? 'View image' : 'View page'}
        />
      </Row>
      <TextField
        label="After"
        aria-label={`New value: ${name}`}
        value={value}
        onChangeText={onEdit}
        error={error}
        hint={warningFor(kind, tidy)}
        multiline={!isAddress}
        inputMode={isAddress ? 'url' : 'text'}
        autoCapitalize={isAddress ? 'none' : 'sentences'}
        style={!isAddress && { minHeight: kind === 'metaDescription' ? 122 : 74 }}
      />
      {obstacle !== null && (
        <>
          <Text variant="label" tone="muted">
            {showsObstacle ? `${obstacle} ${manualSteps[kind]}` : manualSteps[kind]}
          </Text>
          <Row wrap>
            <Button
              icon={Copy}
              label="Copy text"
              disabled={!tidy}
              onPress={() => copyText(tidy, kindNames[kind].one)}
            />
            <Button
              icon={Copy}
              label="Copy HTML"
              disabled={!tidy}
              onPress={() => copyText(htmlFor(kind, tidy), 'HTML')}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
