import { defineEvent, defineJob } from '../../platform/jobs';

/** A connection was made, restored, lost or removed. */
export const connectionChanged = defineEvent<{ workspaceId: string; connectionId: string }>(
  'connection-changed',
);

/** Tries for about two days, in case Google is down. */
export const revokeGoogleJob = defineJob<{ subSealed: string; tokenSealed: string }>(
  'revoke-google',
  { retries: 60 },
);
