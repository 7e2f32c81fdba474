export const issueTypes = [
  'metaTitle',
  'metaDescription',
  'canonical',
  'altText',
  'other',
] as const;
export type IssueType = (typeof issueTypes)[number];

/** Worst first. */
export const severities = ['critical', 'high', 'medium', 'low', 'advisory'] as const;
export type Severity = (typeof severities)[number];

/** Advice costs nothing, so that a clean, ordinary site scores 100. */
export const severityWeights: Record<Severity, number> = {
  critical: 4,
  high: 3,
  medium: 2,
  low: 1,
  advisory: 0,
};

export const auditLimits = {
  defaultPages: 5_000,
  maxPages: 50_000,
  defaultConcurrency: 4,
  maxConcurrency: 32,
} as const;
