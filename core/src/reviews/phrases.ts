import type { Tone } from './reply';
import type { Topic } from './topics';

export type Mood = 'pleased' | 'mixed' | 'unhappy';

/** No opening says that the reviewer was there, so health businesses can use them all. */
export const openings: Record<Mood, Record<Tone, string[]>> = {
  pleased: {
    warm: [
      'Thank you so much for this!',
      'What a lovely thing to see. Thank you!',
      'This made our day. Thank you!',
      'Thanks so much for taking a moment to review us.',
      'A big thank you from all of us.',
      'Reviews like this mean a lot to us.',
    ],
    professional: [
      'Thank you for your positive review.',
      'We appreciate you taking the time to leave a review.',
      'Thank you for this generous feedback.',
      'We are grateful for your review.',
      'Many thanks for rating us so highly.',
      'It was a pleasure to receive this review.',
    ],
    brief: [
      'Thank you!',
      'Thanks so much!',
      'Many thanks!',
      'Thanks for the review!',
      'Great to see this!',
      'Much appreciated!',
    ],
  },
  mixed: {
    warm: [
      'Thank you for the honest review.',
      'Thanks so much for letting us know what you think.',
      'We really appreciate the candid feedback.',
      'Thank you for taking a moment to review us.',
      'Honest reviews help us get better, so thank you.',
    ],
    professional: [
      'Thank you for your feedback.',
      'We appreciate your candid review.',
      'Thank you for taking the time to review us.',
      'Thank you for sharing your thoughts.',
      'Many thanks for your comments.',
    ],
    brief: [
      'Thanks for the feedback.',
      'Thank you for the review.',
      'We appreciate the honesty.',
      'Thanks for letting us know.',
      'Thanks for weighing in.',
    ],
  },
  unhappy: {
    warm: [
      'We’re so sorry to see this.',
      'Thank you for telling us. We’re very sorry.',
      'Thank you for speaking up. We’re truly sorry to hear it.',
      'We’re really sorry to hear this.',
      'We never want anyone to feel let down, and we take this to heart.',
    ],
    professional: [
      'Thank you for bringing this to our attention.',
      'We are sorry to hear this, and we take it seriously.',
      'We are sorry to learn of this, and appreciate your candor.',
      'Thank you for your review. We take concerns seriously.',
      'We are sorry to read this. It has our full attention.',
    ],
    brief: [
      'Sorry to hear this.',
      'We’re sorry to see this.',
      'Thanks for telling us.',
      'We take this seriously.',
      'This isn’t what we aim for.',
    ],
  },
};

/** They admit no fault and promise nothing that the business would have to do. */
export const topicLines: Record<Topic, Record<'praised' | 'faulted' | 'general', string[]>> = {
  waiting: {
    praised: [
      'We’re glad we didn’t keep you waiting.',
      'It’s good to hear that things moved quickly.',
      'Your time matters to us, so we’re pleased it was quick.',
    ],
    faulted: [
      'We know your time is valuable, and we’re sorry about the wait.',
      'Nobody likes to be kept waiting, and we apologize for the delay.',
      'A long wait is frustrating, and we want to do better.',
    ],
    general: [
      'We work hard to keep waiting times short.',
      'Running on time is a priority for our team.',
      'We know how much everyone’s time matters.',
    ],
  },
  price: {
    praised: [
      'We work to keep our prices fair, so we’re glad it shows.',
      'It’s good to know you found us good value.',
      'Fair pricing matters to us, and we’re pleased you noticed.',
    ],
    faulted: [
      'We’re sorry the price didn’t feel right.',
      'We hear you on the cost, and want everyone to feel they got good value.',
      'Your point about pricing is well taken.',
    ],
    general: [
      'We aim to keep our fees clear and fair.',
      'Clear, fair pricing matters to us.',
      'We want costs to be easy for everyone to understand.',
    ],
  },
  staff: {
    praised: [
      'Our team will be delighted to hear your kind words.',
      'We’re proud of our staff, and glad they looked after you.',
      'It’s great to hear that our people made you feel welcome.',
    ],
    faulted: [
      'Everyone deserves courteous, attentive service, and we’re sorry that isn’t what you found.',
      'What you describe isn’t the service we want our team to give.',
      'We’re sorry our service left you feeling that way.',
    ],
    general: [
      'Our team aims to be kind and respectful to everyone.',
      'Courtesy and respect matter a great deal to our staff.',
      'We want our team to make everyone feel welcome.',
    ],
  },
  cleanliness: {
    praised: [
      'We take pride in keeping things clean, and we’re glad you noticed.',
      'A lot of effort goes into keeping everything spotless, so that’s good to hear.',
      'It’s good to know you found everything clean and tidy.',
    ],
    faulted: [
      'Cleanliness matters to us, and we’re sorry it wasn’t up to standard.',
      'What you say about cleanliness concerns us.',
      'You should be able to count on things being clean, and we’re sorry you couldn’t.',
    ],
    general: [
      'We hold ourselves to high standards of cleanliness.',
      'A clean, comfortable space is a priority for us.',
      'Cleanliness is something we take seriously every day.',
    ],
  },
  quality: {
    praised: [
      'We care a lot about quality, so we’re pleased it came through.',
      'It’s great to hear that the quality stood out.',
      'We put real effort into what we do, and we’re glad it shows.',
    ],
    faulted: [
      'We’re sorry the quality fell short of what you expected.',
      'That doesn’t sound like the quality we aim for.',
      'Quality matters to us, and we’re sorry we missed the mark.',
    ],
    general: [
      'We hold ourselves to a high standard in all that we do.',
      'Quality is at the heart of how we work.',
      'Our team aims for careful, high-quality work every day.',
    ],
  },
};

export const farewells: Record<Tone, string[]> = {
  warm: [
    'We hope to see you again soon!',
    'We can’t wait to have you back.',
    'Your support means the world to us.',
    'You’re welcome back any time.',
    'Until next time!',
  ],
  professional: [
    'We look forward to serving you again.',
    'We value your business.',
    'We hope to be of service again.',
    'Your support is much valued.',
    'We would be glad to help again.',
  ],
  brief: [
    'See you soon.',
    'Until next time.',
    'Come back soon.',
    'Glad you’re happy.',
    'All the best.',
  ],
};

/** The two sentences of a reply to someone grateful who has had a death in the family. */
export const condolences = [
  [
    'Thank you for taking the time to write at such a difficult moment.',
    'We are touched by these kind words.',
    'It means a great deal that you thought of us.',
  ],
  [
    'We are so sorry for your loss.',
    'Our thoughts are with you.',
    'Please accept our deepest sympathy.',
  ],
];

export const healthFarewells = [
  'Kind words mean a lot to everyone here.',
  'Feedback like this encourages all of us.',
  'We’re proud to serve this community.',
  'We’ll share this with the whole team.',
  'All the best from everyone here.',
];

/** `{contact}` becomes "call us at …" or "get in touch". */
export const invitations = [
  'Please {contact} so we can talk it through.',
  'We’d like to hear more, so please {contact}.',
  'If you’re willing, {contact} and tell us more.',
  'Please {contact}; we’d like to understand how we can do better.',
  'You’re welcome to {contact} to discuss this directly.',
];

export const healthInvitations = [
  'To protect everyone’s privacy we don’t discuss details here, but please {contact}.',
  'We keep individual matters private, so please {contact} if you’d like to talk.',
  'Anyone with a concern is welcome to {contact} and speak with us in private.',
  'Privacy limits what we can say in public, but you’re welcome to {contact}.',
  'We’re always ready to listen in private: please {contact}.',
];

/** They share no word, so that no name rules out all of them. */
export const lastResorts = [
  'Thank you for the review.',
  'Much appreciated.',
  'Many thanks.',
  'Your feedback is noted.',
  'We value every opinion.',
  'Grateful to have this.',
  'Duly received, with gratitude.',
  'Comments are always read here.',
];
