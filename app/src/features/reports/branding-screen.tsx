import { brandInputSchema, type Brand } from '@local-seo/core/api/reports';
import { AppError } from '@local-seo/core/errors';
import { MAX_LOGO_MB } from '@local-seo/core/reports';
import { useQuery } from '@tanstack/react-query';
import ImageUp from 'lucide-react-native/icons/image-up';
import { Image, View } from 'react-native';

import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { messageOf } from '../../platform/api';
import { pickFile } from '../../platform/files';
import { useCan } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { palettes, radius } from '../../ui/tokens';
import { useWrite } from '../../ui/use-write';
import { api } from './queries';

const putLogo = (base64: string | null) => api('PUT /report-brand/logo', { body: { base64 } });

async function uploadLogo() {
  const file = await pickFile(['image/png', 'image/jpeg', 'image/webp', 'image/gif']);
  if (!file) return;
  if (file.size > MAX_LOGO_MB * 1024 * 1024) {
    throw new AppError('too_large', `A logo can be at most ${MAX_LOGO_MB} MB.`);
  }
  await putLogo(await file.base64());
}

/** The top of a report. Paper is white in dark mode too. */
function Masthead({ name, color, logo }: Brand) {
  const { surface, divider, text } = palettes.light;
  const frame = { borderWidth: 1, borderColor: divider, borderRadius: radius.control };
  return (
    <View style={{ ...frame, backgroundColor: surface, overflow: 'hidden' }}>
      <Row wrap justify="space-between" style={{ minHeight: 72, padding: 16 }}>
        {!!logo && (
          <Image
            source={{ uri: logo }}
            accessibilityLabel="Your logo"
            resizeMode="contain"
            style={{ width: 140, height: 42 }}
          />
        )}
        <Text bold style={{ color: text, flexShrink: 1 }}>
          {name || (logo ? '' : 'Your name and logo')}
        </Text>
      </Row>
      <View style={{ height: 40, backgroundColor: color }} />
    </View>
  );
}

function BrandForm({ brand }: { brand: Brand }) {
  const form = useForm({
    schema: brandInputSchema,
    initial: { name: brand.name, color: brand.color },
    async submit(body) {
      await api('PUT /report-brand', { body });
      form.set('name', body.name);
      form.set('color', body.color);
      toast('Branding saved');
    },
  });
  useUnsavedGuard(form.dirty);
  const upload = useWrite(uploadLogo, { onError: () => {} });
  const remove = useWrite(() => putLogo(null), { success: 'Logo removed' });
  const typed = brandInputSchema.safeParse(form.values).data;

  return (
    <>
      <Card title="On PDFs, client links and emails">
        <Masthead {...brand} {...typed} />
        <Row wrap>
          <Button
            write
            icon={ImageUp}
            label={brand.logo ? 'Change logo' : 'Add a logo'}
            busy={upload.isPending}
            onPress={() => upload.mutate()}
          />
          {!!brand.logo && (
            <Button write variant="quiet" label="Remove logo" onPress={() => remove.mutate()} />
          )}
        </Row>
        <Text variant="label" tone="muted">
          PNG, JPEG, WebP or GIF, up to {MAX_LOGO_MB} MB. It is shown on white.
        </Text>
        {upload.error && <Banner tone="negative" message={messageOf(upload.error)} />}
      </Card>
      <Card>
        <TextField label="Agency name" {...form.text('name')} />
        <TextField
          label="Colour"
          hint="In hex, such as #0B6E5F."
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.text('color')}
        />
        <FormError form={form} />
        <Row>
          <Button write variant="primary" label="Save" busy={form.busy} onPress={form.submit} />
        </Row>
      </Card>
    </>
  );
}

export function BrandingScreen() {
  const brand = useQuery({ ...api.query('GET /report-brand'), meta: { persist: false } });
  return (
    <Screen narrow>
      {useCan('manager', { wholeWorkspace: true }) ? (
        <QueryView query={brand}>{(saved) => <BrandForm brand={saved} />}</QueryView>
      ) : (
        <EmptyState title="For managers" message="Ask a manager of all locations to change this." />
      )}
    </Screen>
  );
}
