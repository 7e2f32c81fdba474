/** Why Google's data did not arrive, in the terms that decide who must act. */
export const googleProblems = [
  'delayed',
  'reconnect',
  'quotaZero',
  'apiDisabled',
  'noAccess',
] as const;
export type GoogleProblem = (typeof googleProblems)[number];

const apiNames = {
  profiles: 'My Business Account Management and Business Information APIs',
  performance: 'Business Profile Performance API',
  reviews: 'Google My Business API',
};

export function describeGoogleProblem(problem: GoogleProblem, api: keyof typeof apiNames) {
  switch (problem) {
    case 'delayed':
      return {
        title: 'Data delayed',
        detail: 'Google is busy or not answering. What you see is kept, and we keep trying.',
      };
    case 'reconnect':
      return {
        title: 'Reconnect Google',
        detail: 'Our access to your Google account has ended. Reconnect to get new data.',
      };
    case 'quotaZero':
      return {
        title: 'Google has not approved this server yet',
        detail: `Its quota for the ${apiNames[api]} is 0. The operator must apply to Google for Business Profile API access.`,
      };
    case 'apiDisabled':
      return {
        title: 'A Google API is switched off',
        detail: `The operator must enable the ${apiNames[api]} in this server's Google Cloud project.`,
      };
    case 'noAccess':
      return {
        title: 'Google does not share this data',
        detail: 'The profile may be unverified, suspended or no longer managed by your account.',
      };
  }
}
