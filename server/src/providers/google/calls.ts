const accounts = 'mybusinessaccountmanagement';
const information = 'mybusinessbusinessinformation';
const verifications = 'mybusinessverifications';
const performance = 'businessprofileperformance';
const reviews = 'mybusiness';

/**
 * Every call that this server can make to Google, as [API, method, path]; `*` is a resource name.
 * Google has no read-only scope, so this list is what keeps listings safe. Its only writes are
 * the two for replies, which need the user's consent.
 */
export const allowedCalls = {
  listAccounts: [accounts, 'GET', '/v1/accounts'],
  listLocations: [information, 'GET', '/v1/*/locations'],
  getVoiceOfMerchant: [verifications, 'GET', '/v1/*/VoiceOfMerchantState'],
  fetchDailyMetrics: [performance, 'GET', '/v1/*:fetchMultiDailyMetricsTimeSeries'],
  listKeywords: [performance, 'GET', '/v1/*/searchkeywords/impressions/monthly'],
  listReviews: [reviews, 'GET', '/v4/*/reviews'],
  batchGetReviews: [reviews, 'POST', '/v4/*/locations:batchGetReviews'],
  getReview: [reviews, 'GET', '/v4/*'],
  putReply: [reviews, 'PUT', '/v4/*/reply'],
  deleteReply: [reviews, 'DELETE', '/v4/*/reply'],
} as const;

export type CallName = keyof typeof allowedCalls;

export const isWrite = (call: CallName) => call === 'putReply' || call === 'deleteReply';
