import type { CmsConnection } from '@local-seo/core/api/cms';
import type { FixKind, FixState, FixTarget } from '@local-seo/core/fixes';

import type { Tone } from '../../ui/tokens';
import { pathOf } from '../sites/wording';

type Label = { label: string; tone: Tone };

export const kindNames: Record<FixKind, { one: string; many: string }> = {
  metaTitle: { one: 'Title', many: 'Titles' },
  metaDescription: { one: 'Description', many: 'Descriptions' },
  canonical: { one: 'Canonical', many: 'Canonicals' },
  altText: { one: 'Alt text', many: 'Alt text' },
};

export const stateLabels: Record<FixState, Label> = {
  awaitingPayment: { label: 'Awaiting payment', tone: 'warning' },
  applying: { label: 'Fixing', tone: 'accent' },
  awaitingPublish: { label: 'Awaiting publish', tone: 'warning' },
  needsConfirmation: { label: 'Needs your decision', tone: 'warning' },
  fixed: { label: 'Fixed', tone: 'positive' },
  reopened: { label: 'Reopened', tone: 'warning' },
  failed: { label: 'Failed', tone: 'negative' },
  undoing: { label: 'Undoing', tone: 'accent' },
  undone: { label: 'Undone', tone: 'muted' },
};

export const statusLabels: Record<CmsConnection['status'], Label> = {
  ready: { label: 'Connected', tone: 'positive' },
  needsPlugin: { label: 'Plugin needed', tone: 'warning' },
  broken: { label: 'Not working', tone: 'negative' },
};

export const PUBLISH_WARNING =
  'Only the pages concerned are published, one a minute. Any other unpublished edits on those ' +
  'pages go live with them.';

/** "Title of /about/", "Alt text of chair.jpg on /about/". */
export function describeTarget({ kind, pageUrl, imageUrl }: FixTarget) {
  const path = pathOf(pageUrl);
  const page = path === '/' ? 'the home page' : path;
  // Webflow puts an id before each file's name.
  const image =
    imageUrl &&
    pathOf(imageUrl)
      .replace(/\?.*/, '')
      .replace(/.*\/([\da-f]{24}_)?/, '');
  return `${kindNames[kind].one} of ${image ? `${image} on ${page}` : page}`;
}
