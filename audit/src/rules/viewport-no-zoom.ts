import type { Rule } from '../rule';

export const viewportNoZoom: Rule = {
  id: 'viewport-no-zoom',
  type: 'other',
  severity: 'advisory',
  title: 'Visitors cannot zoom in',
  why: 'People with poor sight cannot enlarge the page on some phones.',
  fix: 'Remove “user-scalable=no” and “maximum-scale=1” from the viewport tag.',
  checkPage({ meta }) {
    const current = meta.get('viewport') ?? '';
    return (
      /user-scalable\s*=\s*(no|0)|maximum-scale\s*=\s*1(\.0*)?(?![\d.])/i.test(current) && {
        current,
      }
    );
  },
};
