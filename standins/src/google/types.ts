/** How tests and the demo describe what the stand-in holds. Days are `YYYY-MM-DD`. */
export interface GoogleUser {
  email: string;
  name?: string;
  /** Derived from the email unless given. */
  sub?: string;
  emailVerified?: boolean;
  /** What the personal account owns. */
  locations?: GoogleLocation[];
  /** Location groups, listed after the personal account. */
  accounts?: GoogleAccount[];
}

export interface GoogleAccount {
  name?: string;
  locations: GoogleLocation[];
}

/** One day's counts. What is left out is zero. */
export interface DayMetrics {
  searchDesktop?: number;
  searchMobile?: number;
  mapsDesktop?: number;
  mapsMobile?: number;
  calls?: number;
  websiteClicks?: number;
  directions?: number;
}

export interface Address {
  lines: string[];
  town: string;
  region: string;
  postalCode: string;
}

export interface OpeningHours {
  /** `MONDAY` to `SUNDAY`. */
  day: string;
  /** `HH:MM`. */
  opens: string;
  closes: string;
}

export interface Category {
  id: string;
  name: string;
}

export interface Keyword {
  keyword: string;
  /** Under 15, Google reports only the threshold. */
  count: number;
}

/** A location with every field settled. */
export interface Location {
  /** Digits. Descriptions that share an id are one location, and the first one defines it. */
  id: string;
  title: string;
  storeCode: string | null;
  /** `null` makes it a service-area business. */
  address: Address | null;
  country: string;
  phone: string | null;
  website: string | null;
  categories: Category[];
  hours: OpeningHours[];
  description: string | null;
  status: 'open' | 'unverified' | 'suspended' | 'closedTemporarily' | 'closedPermanently';
  /** Fields of Google's Location resource that replace the derived ones. */
  resource: Record<string, unknown>;
  metrics: (day: string) => DayMetrics;
  /** Earlier days are padded with zeros. */
  historyStart: string | null;
  /** The newest reported day is this many days before today. Later days look like zeros. */
  lagDays: number;
  /** A function gives all reviews up to the end of a day, and each appears at its time. */
  reviews: GoogleReview[] | ((today: string) => Review[]);
  /** A function is given the month as `YYYY-MM`. */
  keywords: Keyword[] | ((month: string) => Keyword[]);
}

export type GoogleLocation = Partial<Location>;

export type ReplyState = 'PENDING' | 'APPROVED' | 'REJECTED';

export interface Reply {
  comment: string;
  /** An ISO instant, like every time here. */
  updateTime: string;
  state: ReplyState;
  /** When a pending reply is approved without anyone's doing. */
  approveAt?: string;
  policyViolation?: string;
}

export interface Review {
  id: string;
  /** 1 to 5, or 0 for `STAR_RATING_UNSPECIFIED`. */
  rating: number;
  /** `null` is an anonymous reviewer. */
  reviewer: string | null;
  comment: string | null;
  createTime: string;
  updateTime: string;
  reply: Reply | null;
}

export interface GoogleReview extends Partial<Omit<Review, 'reply'>> {
  /** Text alone is an approved reply, written when the review was. */
  reply?: string | (Partial<Reply> & Pick<Reply, 'comment'>) | null;
}
