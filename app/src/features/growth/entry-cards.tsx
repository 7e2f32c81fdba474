import type { FieldErrors } from '@local-seo/core/errors';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';

interface Fields<Entry> {
  choice: <Key extends keyof Entry>(
    key: Key,
  ) => { value: Entry[Key]; onChange: (value: Entry[Key]) => void };
  text: (key: keyof Entry & string) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
  };
}

interface Props<Entry> {
  /** What one is called: "page". */
  noun: string;
  /** The list's name in the form, with which its errors' paths start. */
  name: string;
  value: Entry[];
  onChange: (entries: Entry[]) => void;
  errors: FieldErrors;
  blank: Entry;
  most: number;
  children: (fields: Fields<Entry>) => ReactNode;
}

/** A form's list of like entries, each in a card. */
export function EntryCards<Entry>({
  noun,
  name,
  value,
  onChange,
  errors,
  blank,
  most,
  children,
}: Props<Entry>) {
  function fieldsOf(entry: Entry, index: number): Fields<Entry> {
    const set = (key: keyof Entry) => (given: unknown) =>
      onChange(value.map((one, at) => (at === index ? { ...one, [key]: given } : one)));
    return {
      choice: (key) => ({ value: entry[key], onChange: set(key) }),
      text: (key) => ({
        value: String(entry[key]),
        onChangeText: set(key),
        error: errors[`${name}.${index}.${key}`],
      }),
    };
  }
  return (
    <>
      {value.map((entry, index) => {
        const title = `${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${index + 1}`;
        const remove = () => onChange(value.filter((_, at) => at !== index));
        return (
          <Card
            key={index}
            role="group"
            aria-label={title}
            title={title}
            action={
              value.length > 1 && (
                <IconButton label={`Remove ${noun} ${index + 1}`} icon={Trash} onPress={remove} />
              )
            }
          >
            {children(fieldsOf(entry, index))}
          </Card>
        );
      })}
      {value.length < most && (
        <Button
          icon={Plus}
          label={`Add another ${noun}`}
          onPress={() => onChange([...value, blank])}
        />
      )}
    </>
  );
}
