import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../../ui/button';
import { copyText } from '../../ui/copy';
import { TextField } from '../../ui/field';

/** A secret that the server does not keep, and so cannot show again. */
export function ShownOnce({ label, value, hint }: { label: string; value: string; hint: string }) {
  return (
    <>
      <TextField label={label} hint={hint} value={value} readOnly selectTextOnFocus />
      <Button
        variant="primary"
        icon={Copy}
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => copyText(value, label)}
      />
    </>
  );
}
