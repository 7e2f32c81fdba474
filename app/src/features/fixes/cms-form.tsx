import { cmsSettingsSchema } from '@local-seo/core/api/cms';
import { cmsNames, cmsTypes, type CmsType } from '@local-seo/core/cms';
import { Fragment } from 'react';

import { goToPath } from '../../navigation/go';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { platform } from '../../platform/device';
import { openHostedPage } from '../../platform/hosted-page';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Field, TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { guides, type ShopifyMethod } from './cms-guides';
import { api } from './queries';

interface Props {
  siteId: string;
  suggestion: { type: CmsType | null; endpoint: string; note: string | null };
  onDone: () => Promise<void>;
  canCancel: boolean;
}

const typeOptions = cmsTypes.map((value) => ({
  value,
  label: value === 'other' ? 'Other' : cmsNames[value],
}));

const methodOptions = [
  { value: 'app', label: 'Client ID and secret' },
  { value: 'token', label: 'Existing token' },
] as const;

const blank = { username: '', password: '', clientId: '', clientSecret: '', token: '', secret: '' };

/** Webflow's address is fixed, and a store's is not the one that its customers see. */
function endpointFor(type: CmsType, suggestion: Props['suggestion']) {
  if (type === 'webflow') return undefined;
  if (type === 'shopify')
    return suggestion.endpoint.endsWith('.myshopify.com') ? suggestion.endpoint : '';
  return suggestion.endpoint;
}

export function CmsForm({ siteId, suggestion, onDone, canCancel }: Props) {
  const params = { siteId };
  const suggested = suggestion.type ?? 'wordpress';
  const form = useForm({
    schema: cmsSettingsSchema,
    initial: {
      ...blank,
      type: suggested,
      method: 'app' as ShopifyMethod,
      endpoint: endpointFor(suggested, suggestion),
    },
    submit: (body) => api('PUT /sites/{siteId}/cms', { params, body }).then(onDone),
  });
  const { type, method, endpoint = '' } = form.values;
  const { how, fields } = guides[type === 'shopify' ? method : type];
  useUnsavedGuard(fields.some(({ name, isSecret }) => isSecret && form.values[name]));

  const approve = useWrite(
    async () => {
      const { url } = await api('POST /sites/{siteId}/cms/approval', {
        params,
        body: { endpoint, platform },
      });
      const path = await openHostedPage(url);
      if (path) goToPath(path);
    },
    { refresh: false, onError: () => {} },
  );

  function chooseType(chosen: CmsType) {
    form.set('type', chosen);
    form.set('endpoint', endpointFor(chosen, suggestion));
  }

  const detected = suggestion.type && suggestion.type !== 'other' && cmsNames[suggestion.type];
  return (
    <Card title="Connect your CMS" subtitle="Connecting is free, and changes nothing on your site.">
      <Field label="Your site runs on" hint={detected ? `It looks like ${detected}.` : undefined}>
        <Segmented
          label="Your site runs on"
          options={typeOptions}
          value={type}
          onChange={chooseType}
        />
      </Field>
      {type === 'shopify' && (
        <Segmented label="Credential" options={methodOptions} {...form.choice('method')} />
      )}
      <Text variant="label" tone="muted">
        {how}
      </Text>
      {type === suggestion.type && !!suggestion.note && (
        <Banner title="Your site says">
          <Text selectable variant="label">
            {suggestion.note}
          </Text>
        </Banner>
      )}
      {fields.map(({ name, label, hint, isSecret }) => (
        <Fragment key={name}>
          {name === 'username' && (
            <>
              <Button
                write
                variant="primary"
                label="Approve in WordPress"
                busy={approve.isPending}
                disabled={!endpoint.trim()}
                onPress={approve.mutate}
              />
              <FormError form={{ failure: approve.error, errors: {} }} />
              <Text variant="label" tone="muted" align="center">
                or type an application password
              </Text>
            </>
          )}
          <TextField
            label={label}
            hint={hint}
            secureTextEntry={isSecret}
            inputMode={name === 'endpoint' ? 'url' : undefined}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onSubmitEditing={form.submit}
            {...form.text(name)}
          />
        </Fragment>
      ))}
      <FormError form={form} />
      <Row wrap justify="flex-end">
        {canCancel && <Button label="Cancel" onPress={onDone} />}
        <Button
          write
          variant={type === 'wordpress' ? 'secondary' : 'primary'}
          label="Test and connect"
          busy={form.busy}
          onPress={form.submit}
        />
      </Row>
    </Card>
  );
}
