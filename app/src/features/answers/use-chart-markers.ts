import type { ChartMarker } from '../../ui/chart/chart-data';

/** Events to mark on the metric detail's chart, for the current selection and period. */
export const useChartMarkers = (): ChartMarker[] => [];
