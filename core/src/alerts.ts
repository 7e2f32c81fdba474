import { DEFAULT_SWING_THRESHOLD } from './swing';

export const alertKinds = ['review', 'swing', 'order', 'profile'] as const;
export type AlertKind = (typeof alertKinds)[number];

/** Alerts quote Google's content, which may not be kept for longer than 30 days. */
export const ALERT_DAYS = 28;

export const defaultAlertSettings = {
  review: true,
  swing: true,
  order: true,
  profile: true,
  swingThresholdPct: DEFAULT_SWING_THRESHOLD,
  onlyUnusualSwings: false,
};
