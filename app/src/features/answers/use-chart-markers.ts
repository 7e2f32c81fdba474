import { addDays } from '@local-seo/core/days';
import { useQuery } from '@tanstack/react-query';

import { useSelection } from '../../platform/selection';
import type { ChartMarker } from '../../ui/chart/chart-data';
import { usePerformance } from '../dashboard/queries';
import { api } from './api';

/** Events to mark on the metric detail's chart, for the current selection and period. */
export function useChartMarkers(): ChartMarker[] {
  const series = usePerformance().data?.series;
  const days = series && {
    from: series.from,
    to: addDays(series.from, series.values.views.length - 1),
  };
  const query = { ...useSelection(), ...days };
  const { data } = useQuery({ ...api.query('GET /answers/events', { query }), enabled: !!days });
  return data?.events ?? [];
}
