import type { IssueDetail } from '@local-seo/core/api/sites';
import { fitsSnippet, pixelWidth, snippetLimits } from '@local-seo/core/audit-snippet';
import { tidyValue, valueProblem, type FixKind } from '@local-seo/core/fixes';
import { z } from 'zod';

import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { queryClient } from '../../platform/query-cache';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Field, TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { Row } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { FixPanel } from '../fixes/fix-panel';
import { api } from './queries';
import { Fact } from './rule-card';
import { SearchPreview } from './search-preview';

const snippetParts = { metaTitle: 'title', metaDescription: 'description' } as const;

const snippetPartOf = (kind: FixKind) =>
  kind === 'metaTitle' || kind === 'metaDescription' ? snippetParts[kind] : null;

const schemaFor = (kind: FixKind) =>
  z.object({
    proposedValue: z.string().superRefine((typed, context) => {
      const problem = valueProblem(kind, typed);
      if (problem) context.addIssue(problem);
    }),
  });

function hintFor(kind: FixKind, value: string) {
  const part = snippetPartOf(kind);
  if (value === '') return 'The page gives nothing to draw on, so this needs your own words.';
  if (!part) return undefined;
  const width = `${pixelWidth(value, part)} of ${snippetLimits[part].maxWidth} pixels`;
  return fitsSnippet(value, part)
    ? `Fits a search result: ${width}.`
    : `Google will cut this short: ${width}.`;
}

export function ProposalCard({ issue, kind }: { issue: IssueDetail; kind: FixKind }) {
  const params = { issueId: issue.id };
  const canEdit = useCan('manager') && issue.state !== 'fixing';
  const form = useForm({
    schema: schemaFor(kind),
    initial: { proposedValue: issue.proposedValue ?? '' },
    async submit(body) {
      await api('PATCH /issues/{issueId}', { params, body });
      await queryClient.refetchQueries(api.query('GET /issues/{issueId}', { params }));
      toast('Proposed value saved');
    },
  });
  const value = canEdit ? tidyValue(form.values.proposedValue) : (issue.proposedValue ?? '');
  const edited = value !== (issue.proposedValue ?? '');
  useUnsavedGuard(edited);
  const part = snippetPartOf(kind);

  return (
    <>
      <Card>
        {canEdit ? (
          <TextField
            {...form.text('proposedValue')}
            label="Proposed value"
            hint={hintFor(kind, value)}
            multiline
            style={kind !== 'metaDescription' && { minHeight: 74 }}
            {...(kind === 'canonical' && {
              inputMode: 'url',
              autoCapitalize: 'none',
              autoCorrect: false,
            })}
          />
        ) : (
          <Fact label="Proposed value">{value || 'None yet'}</Fact>
        )}
        {part && (
          <Field label="Search result preview">
            <SearchPreview url={issue.pageUrl} {...issue.page} {...(value && { [part]: value })} />
          </Field>
        )}
        {!form.errors.proposedValue && <FormError form={form} />}
        {edited && (
          <Row wrap>
            <Button write label="Save" busy={form.busy} onPress={form.submit} />
            <Button variant="quiet" label="Discard" onPress={form.reset} />
          </Row>
        )}
      </Card>
      <FixPanel
        siteId={issue.siteId}
        issueId={issue.id}
        isOpen={issue.state !== 'fixing'}
        value={value}
      />
    </>
  );
}
