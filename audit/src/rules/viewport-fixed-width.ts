import type { Rule } from '../rule';

export const viewportFixedWidth: Rule = {
  id: 'viewport-fixed-width',
  type: 'other',
  severity: 'medium',
  title: 'Page is laid out for a wide screen',
  why: 'Its viewport has a fixed width, so phone users must zoom and scroll sideways.',
  fix: 'Set the viewport to “width=device-width, initial-scale=1”.',
  checkPage({ meta }) {
    const current = meta.get('viewport') ?? '';
    return Number(/(?:^|[\s,;])width\s*=\s*(\d+)/i.exec(current)?.[1]) > 600 && { current };
  },
};
