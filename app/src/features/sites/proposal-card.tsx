import type { IssueDetail } from '@local-seo/core/api/sites';
import { fitsSnippet, pixelWidth, snippetLimits } from '@local-seo/core/audit-snippet';
import { tidyValue, valueProblem, type FixKind } from '@local-seo/core/fixes';
import type { ReactNode } from 'react';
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

interface Props {
  issue: IssueDetail;
  kind: FixKind;
  /** What acts on the saved value. It gives way to Save while there are edits. */
  children?: ReactNode;
}

export function ProposalCard({ issue, kind, children }: Props) {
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
  const value = tidyValue(form.values.proposedValue);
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
            <Button write variant="primary" label="Save" busy={form.busy} onPress={form.submit} />
            <Button label="Discard" onPress={form.reset} />
          </Row>
        )}
      </Card>
      {!edited && children}
    </>
  );
}
