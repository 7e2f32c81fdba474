import { listingDetailsSchema, type ListingDetails } from '@local-seo/core/growth-forms';
import { hoursOn, parseHours, weekdayName, weekdays } from '@local-seo/core/opening-hours';
import { z } from 'zod';

import { Button } from '../../ui/button';
import { TextField } from '../../ui/field';
import { useForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';

function typedOf({ address, hours, ...rest }: ListingDetails) {
  const [street = '', ...more] = address.lines;
  return {
    ...rest,
    street,
    suite: more.join(', '),
    town: address.town ?? '',
    region: address.region ?? '',
    postalCode: address.postalCode ?? '',
    days: weekdays.map((day) => (hours.length > 0 ? hoursOn(hours, day) : '')),
  };
}

const schema = z
  .custom<ReturnType<typeof typedOf>>()
  .transform(
    ({ street, suite, town, region, postalCode, days, ...rest }, context): ListingDetails => {
      const hours = weekdays.flatMap((day, index) => {
        const periods = parseHours(days[index] ?? '', day);
        const message = 'Write it like 9am–5pm, 09:00–17:00 or Closed.';
        if (!periods) context.addIssue({ code: 'custom', path: ['days', index], message });
        return periods ?? [];
      });
      const lines = [street, suite].filter((line) => line.trim());
      const address = {
        lines,
        town: town || null,
        region: region || null,
        postalCode: postalCode || null,
      };
      return { ...rest, address, hours };
    },
  )
  .pipe(listingDetailsSchema);

interface Props {
  details: ListingDetails;
  mustHideAddress: boolean;
  onSave: (details: ListingDetails) => void;
  onClose: () => void;
}

export function DetailsSheet({ details, mustHideAddress, onSave, onClose }: Props) {
  const form = useForm({
    schema,
    initial: typedOf(details),
    submit: async (typed) => onSave(typed),
  });
  const { values, errors } = form;
  const addressField = (
    name: 'street' | 'suite' | 'town' | 'region' | 'postalCode',
    path: string = name,
  ) => ({
    ...form.text(name),
    error: errors[`address.${path}`],
  });
  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="label" tone="negative">
          Correct the marked fields.
        </Text>
      )}
      <Button variant="primary" label="Use these details" onPress={form.submit} />
    </>
  );
  return (
    <Sheet open title="Listing details" dirty={form.dirty} onClose={onClose} footer={footer}>
      <Text variant="label" tone="muted">
        These go to the directories. Your Google listing is not changed.
      </Text>
      <TextField label="Business name" {...form.text('name')} />
      <Checkbox
        label="Hide the street address"
        description={
          mustHideAddress
            ? 'Google has this as a service-area business.'
            : 'For a business that goes to its customers.'
        }
        disabled={mustHideAddress}
        {...form.choice('hideAddress')}
      />
      {!values.hideAddress && (
        <>
          <TextField
            label="Street address"
            {...addressField('street', errors['address.lines'] ? 'lines' : 'lines.0')}
          />
          <TextField label="Suite or unit (optional)" {...addressField('suite', 'lines.1')} />
        </>
      )}
      <TextField label="Town or city" {...addressField('town')} />
      <TextField label="State or region" {...addressField('region')} />
      {!values.hideAddress && (
        <TextField
          label="Postal code"
          autoCapitalize="characters"
          {...addressField('postalCode')}
        />
      )}
      <TextField label="Phone" inputMode="tel" {...form.text('phone')} />
      <TextField
        label="Website (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.text('website')}
      />
      {weekdays.map((day, index) => (
        <TextField
          key={day}
          label={`${weekdayName(day)} hours`}
          placeholder="Closed"
          value={values.days[index]}
          error={errors[`days.${index}`]}
          onChangeText={(text) =>
            form.set(
              'days',
              values.days.map((one, at) => (at === index ? text : one)),
            )
          }
        />
      ))}
    </Sheet>
  );
}
