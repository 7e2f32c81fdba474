/** Invented reviewers and what they write, whatever the trade. */
export const firstNames =
  'Amara Ben Carla Dev Elena Farid Grace Hiro Imani Jonas Keisha Luis Maya Noah Olga Priya Quinn Rosa Sam Tomasz Uma Victor Wen Yusuf Zoë'.split(
    ' ',
  );

export const lastNames =
  'Abara Brandt Castillo Doyle Eriksen Fontaine Gupta Haddad Ito Jansen Kowalski Lindqvist Moreau Nguyen O’Brien Petrov Reyes Sato Thorne Varga Whitlock'.split(
    ' ',
  );

export const praise = [
  'The staff were friendly and welcoming.',
  'Booking was easy and there was no wait at all.',
  'Fair prices and no surprises.',
  'Everything was spotless.',
  'Quick, professional service from start to finish.',
  'Plenty of parking right outside.',
  'You can tell that the team cares about quality.',
  'They answered all of my questions patiently.',
];

export const complaints = [
  'I waited 45 minutes with no apology.',
  'The person at the front desk was rude.',
  'Far too expensive for what you get.',
  'Nobody ever answers the phone.',
  'Parking is a nightmare.',
  'The place could do with a proper clean.',
  'They were closed although the hours online said open.',
];

export const happyEndings = ['Highly recommended!', 'We will be back.', 'Thank you!', '👍'];
export const unhappyEndings = ['I will not be coming back.', 'Very disappointed.'];

type Translation = [original: string, english: string];

export const translatedPraise: Translation[] = [
  ['Muy buen servicio y el personal es muy amable.', 'Very good service and very kind staff.'],
  ['Accueil chaleureux et prix raisonnables.', 'Warm welcome and reasonable prices.'],
  ['Schnell, freundlich und sauber. Gerne wieder.', 'Fast, friendly and clean. Gladly again.'],
  ['スタッフの対応がとても丁寧でした。', 'The staff were very courteous.'],
];

export const translatedComplaints: Translation[] = [
  ['Esperé casi una hora y nadie me atendió.', 'I waited almost an hour and nobody helped me.'],
  ['Trop cher, et le service est lent.', 'Too expensive, and the service is slow.'],
];

export const thanks = [
  'Thank you so much. We will pass this on to the team.',
  'Thanks for taking the time to write. See you next time!',
  'We are glad that you had a good visit, and thank you for choosing us.',
];

export const apologies = [
  'We are sorry that we let you down. Please call us so that we can put it right.',
  'Thank you for telling us. This is not the standard that we aim for, and the manager would like to hear more.',
];
