import { ownerBusiness } from '../sample/owner-business';
import type { Picture } from './pictures';

export interface Figure {
  picture: Picture;
  caption: string;
  alt?: string;
}

/** A missing title, description or alt, and `canonical: false`, are flaws left in on purpose. */
export interface Page {
  path: string;
  title?: string;
  description?: string;
  canonical?: false;
  heading: string;
  paragraphs: string[];
  figure?: Figure;
  links?: [path: string, label: string][];
}

const { name } = ownerBusiness;

/** Two pages were copied from one template and kept its tags. */
const copiedTags = {
  title: `Dental Services | ${name}`,
  description: `Read about the dental services that ${name} offers to adults and children in Alder Falls and Heron Bay, Oregon.`,
};

export const pages: Page[] = [
  {
    path: '/',
    title: `${name} | Dentist in Alder Falls, OR`,
    description:
      'Gentle dentistry for the whole family in Alder Falls and Heron Bay: check-ups, crowns, whitening and same-day emergency visits.',
    heading: 'Gentle dentistry for the whole family',
    paragraphs: [
      ownerBusiness.description,
      'We keep appointments unhurried, explain every option before we start, and put the price in writing. Parents and children can be seen side by side, so the whole household is done in one trip.',
    ],
    figure: { picture: 'office', caption: 'Our Alder Falls office on Millrace Avenue' },
    links: [
      ['/services/', 'What we treat'],
      ['/new-patients/', 'Your first visit'],
      ['/services/emergency/', 'Emergency care'],
    ],
  },
  {
    path: '/about/',
    description:
      'A family-run practice with two offices on the Oregon coast road, known for unhurried visits and clear written prices.',
    heading: 'About our practice',
    paragraphs: [
      'We began with two chairs above the old mill store, and a promise never to rush a nervous patient. Today four dentists and six hygienists keep that promise across two offices.',
      'Both buildings are step-free, with parking at the door. Our X-rays are digital, our instruments are sterilized on site, and every treatment room looks out on something green.',
    ],
    figure: { picture: 'chair', caption: 'A treatment room with a view of the garden' },
  },
  {
    path: '/services/',
    title: `Check-ups, Crowns and Whitening | ${name}`,
    description:
      'From six-month cleanings to crowns, whitening and urgent care: see what we treat, how long it takes and what to expect.',
    heading: 'What we treat',
    paragraphs: [
      'Most of what a family needs can be done under our roof. When a specialist would serve you better we say so, make the referral and send your records ahead the same day.',
      'Every plan of treatment comes with a written estimate that shows what your insurance is likely to cover. Nothing starts until you have agreed to it.',
    ],
    links: [
      ['/services/cleanings/', 'Check-ups and cleanings'],
      ['/services/whitening/', 'Teeth whitening'],
      ['/services/crowns/', 'Crowns and fillings'],
      ['/services/emergency/', 'Emergency care'],
    ],
  },
  {
    path: '/services/cleanings/',
    ...copiedTags,
    heading: 'Check-ups and cleanings',
    paragraphs: [
      'A check-up and cleaning takes about an hour, and twice a year is enough for most people. Your hygienist removes tartar, polishes your teeth and measures the health of your gums.',
      'The dentist then looks for early decay, worn fillings and signs of grinding. Catching these while they are small is the cheapest dentistry there is.',
    ],
    figure: {
      picture: 'brush',
      caption: 'Every cleaning ends with a new brush',
      alt: 'A green toothbrush with a stripe of toothpaste',
    },
  },
  {
    path: '/services/whitening/',
    ...copiedTags,
    heading: 'Teeth whitening',
    paragraphs: [
      'Professional whitening lifts years of coffee and tea stains in one ninety-minute visit, or over two weeks at home with trays molded to your teeth.',
      'We check your enamel and gums first, because whitening does not suit everyone. Crowns and fillings keep their color, so we plan around any that show when you smile.',
    ],
    figure: { picture: 'shades', caption: 'The shade guide that we use to track your progress' },
  },
  {
    path: '/services/crowns/',
    title: `Porcelain Crowns, Tooth-Colored Fillings, Inlays and Onlays for Broken or Decayed Teeth | ${name}`,
    description:
      'Tooth-colored fillings and porcelain crowns, scanned digitally and usually fitted within a single week in Alder Falls.',
    canonical: false,
    heading: 'Crowns and fillings',
    paragraphs: [
      'A small cavity needs only a tooth-colored filling, placed in a single visit. A cracked or heavily filled tooth is safer under a porcelain crown that holds it together.',
      'We scan instead of taking putty impressions, and most crowns are fitted within the week. Each one is guaranteed for five years as long as you keep up your check-ups.',
    ],
    figure: { picture: 'tooth', caption: 'A porcelain crown on a back tooth', alt: 'IMG_2041.jpg' },
  },
  {
    path: '/services/emergency/',
    title: `Same-Day Emergency Dentist | ${name}`,
    heading: 'Emergency care',
    paragraphs: [
      'We hold appointments open every weekday for toothache, broken teeth and lost fillings. Call before ten and we will see you the same day, whether or not you are already our patient.',
      'If a tooth is knocked out, hold it by the crown, keep it in milk and come straight in. For swelling that makes it hard to breathe or swallow, go to the nearest emergency room.',
    ],
  },
  {
    path: '/new-patients/',
    title: `New Patients | ${name}`,
    canonical: false,
    heading: 'Your first visit',
    paragraphs: [
      'Allow ninety minutes for your first visit, which includes a full exam, X-rays and time to talk about what matters to you. Bring your insurance card and a list of any medicines.',
      'We accept most dental plans and file the claims for you. Without insurance, our yearly membership covers two cleanings and takes a fifth off everything else.',
    ],
    links: [
      ['/forms/new-patient/', 'Fill in the new patient form'],
      ['/advice/first-tooth/', 'Bringing a young child'],
    ],
  },
  {
    path: '/advice/first-tooth/',
    heading: 'When should a child first see a dentist?',
    paragraphs: [
      'Bring your child within six months of the first tooth, or by the first birthday at the latest. The visit is short, happens on your lap and is mostly about getting used to the room.',
      'At home, brush twice a day with a smear of fluoride toothpaste the size of a grain of rice. Keep bottles of milk or juice out of the crib, since sugar lingers overnight.',
    ],
    figure: { picture: 'brush', caption: 'A soft, small-headed brush suits a toddler' },
  },
  {
    path: '/alder-falls/',
    title: `Alder Falls Office | ${name}`,
    description:
      'Find our Alder Falls dental office on Millrace Avenue, with free parking, step-free access and Saturday morning visits.',
    heading: 'Alder Falls office',
    paragraphs: [
      'Our first and larger office stands across from the old mill, two minutes on foot from the library. Parking behind the building is free for patients.',
      'This is the office that opens on Saturday mornings. Those appointments fill about three weeks ahead, so book the next one before you leave.',
    ],
    figure: {
      picture: 'office',
      caption: 'Look for the green awning',
      alt: 'A low white building with a green awning',
    },
  },
  {
    path: '/heron-bay/',
    title: `Heron Bay Office | ${name}`,
    description:
      'Find our Heron Bay dental office on Tidewater Road, beside the harbor, open weekdays for check-ups and urgent care.',
    heading: 'Heron Bay office',
    paragraphs: [
      'You will find us on the ground floor of the harbor building, next to the chandlery. The coast bus stops at the corner, and there is a ramp at the side entrance.',
      'Heron Bay offers everything except in-office whitening. Your records are shared between both offices, so you can book whichever is closer on the day.',
    ],
  },
  {
    path: '/contact/',
    title: 'Contact',
    description:
      'Call either of our two offices to book a check-up, ask about insurance or get same-day help with a dental emergency.',
    heading: 'Book a visit',
    paragraphs: [
      'The quickest way to book is to call the office nearest you. A person answers during opening hours, and messages left overnight are returned by nine the next morning.',
      'If you need to move an appointment, a day of notice lets us offer it to someone in pain. We never charge for a first missed visit.',
    ],
    links: [
      ['/alder-falls/', 'Alder Falls office'],
      ['/locations/heron-bay/', 'Heron Bay office'],
    ],
  },
];

export const redirects = { '/locations/heron-bay/': '/heron-bay/' };
