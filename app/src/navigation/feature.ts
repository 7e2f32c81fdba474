import type { Metric } from '@local-seo/core/metrics';
import type { ComponentType } from 'react';

import type { SelectionParams } from '../platform/selection-params';

export type TabName = 'Dashboard' | 'Score' | 'Reviews' | 'Seo' | 'Growth';

export interface ScreenInfo<Params = unknown> {
  /** Without the leading slash: `reviews/:reviewId`. Other params go in the query string. */
  path: string;
  title: string;
  /** The tab that stays lit. A screen named like its tab is that tab's first screen. */
  tab?: TabName;
  /** A session by default. A tab's first screen also needs imported locations. */
  needs?: 'nothing' | 'locations';
  /** Shows the location switcher, and takes the selection (and period) from a link's params. */
  follows?: 'location' | 'period';
  /** No header or sidebar. */
  bare?: true;
  /** Only carries the type. */
  params?: Params;
}

/** Params come from URLs, so each is a string. */
export const screen = <Params extends Record<string, string | undefined> = SelectionParams>(
  info: ScreenInfo<Params>,
) => info;

/** Places on shared screens that any feature may fill, and the props that each gives. */
export interface SlotProps {
  /** Always mounted while signed in. */
  root: object;
  /** In the header, before Settings. */
  headerButton: object;
  /** Under the Google button. */
  signIn: object;
  /** At the top of Settings, and of the location switcher. */
  workspaceSwitcher: object;
  /** Above the group editor's list of locations. */
  groupEditor: { locationIds: string[]; onChange: (locationIds: string[]) => void };
  /** Beside the Dashboard's title. */
  dashboardAction: object;
  dashboardTop: object;
  dashboardBottom: object;
  /** Between the metric detail's chart and its locations. */
  metricDetail: { metric: Metric };
}

export type Slots = { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };

/** A feature's components, which load after the first screen. */
export interface Parts<Screens> {
  screens: Record<keyof Screens, ComponentType>;
  slots?: Slots;
}
