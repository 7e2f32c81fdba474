import type { FixCandidate } from '@local-seo/core/api/fixes';
import { tidyValue } from '@local-seo/core/fixes';
import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy';
import { TextField } from '../../ui/field';
import { Row } from '../../ui/stack';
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
      <ValueLine label="Before" value={item.before} />
      <TextField
        label="After"
        aria-label={`New value: ${name}`}
        value={value}
        onChangeText={onEdit}
        error={error}
        hint={
          tidy === ''
            ? 'The page gave us nothing to draw on. Write one in your own words.'
            : undefined
        }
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
