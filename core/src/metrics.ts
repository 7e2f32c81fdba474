/** What is stored for each location and day, in storage order. */
export const storedMetrics = [
  'searchViews',
  'mapViews',
  'calls',
  'websiteClicks',
  'directions',
] as const;
export type StoredMetric = (typeof storedMetrics)[number];

export const metrics = ['views', ...storedMetrics] as const;
export type Metric = (typeof metrics)[number];

/** The dashboard's four cards. */
export const cardMetrics = ['views', 'calls', 'websiteClicks', 'directions'] as const;

export const metricLabels: Record<Metric, string> = {
  views: 'Views',
  searchViews: 'Search views',
  mapViews: 'Map views',
  calls: 'Calls',
  websiteClicks: 'Website clicks',
  directions: 'Directions',
};

export const byMetric = <T>(valueOf: (metric: Metric) => T): Record<Metric, T> => ({
  views: valueOf('views'),
  searchViews: valueOf('searchViews'),
  mapViews: valueOf('mapViews'),
  calls: valueOf('calls'),
  websiteClicks: valueOf('websiteClicks'),
  directions: valueOf('directions'),
});
