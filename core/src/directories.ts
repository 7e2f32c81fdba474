import type { Category } from './profile';

/** Directories of these kinds take any business. */
const forEveryone = ['general', 'aggregator', 'maps', 'social', 'employer'];

const trade = (words: string) => new RegExp(`(^|_)(${words.trim().split(/\s+/).join('|')})s?(_|$)`);

const dental = 'dentist dental_clinic orthodontist periodontist endodontist oral_surgeon';
const mentalHealth = 'psychologist psychiatrist psychotherapist counselor mental_health';

/** For each trade's directories, the words of the Google category ids that they take. */
const trades = {
  automotive: trade('car_(?!rental)[a-z]+ auto mechanic tire_shop truck_repair oil_change'),
  b2b: trade(`manufacturer wholesaler distributor marketing_agency advertising_agency
    software_company website_designer business_management_consultant machine_shop`),
  beauty: trade('salon barber_shop spa hairdresser beautician massage_therapist make_up_artist'),
  dental: trade(dental),
  education: trade('(?:private|primary|elementary|middle|high|charter)_school preschool college'),
  events: trade('wedding event_venue event_planner banquet_hall caterer catering photographer dj'),
  finance: trade('accountant accounting_firm financial_[a-z]+ tax bookkeeping_service mortgage'),
  fitness: trade('gym fitness yoga pilates personal_trainer martial_arts'),
  health: trade(`${dental} ${mentalHealth} doctor physician surgeon medical_(?:clinic|center|office)
    chiropractor optometrist dermatologist pediatrician podiatrist physiotherapist physical_therapist
    urgent_care (?<!animal_|veterinary_)hospital`),
  'home-services':
    trade(`plumber electrician contractor roofer landscaper painter handyman locksmith
    pest_control house_cleaning carpet_cleaning remodeler home_builder moving_company tree_service`),
  legal: trade('lawyer attorney law_firm solicitor barrister legal_service'),
  'mental-health': trade(mentalHealth),
  pets: trade('veterinarian veterinary animal_hospital pet dog_(?:trainer|walker|day_care) kennel'),
  'real-estate': trade('real_estate realtor property_management apartment_(?:complex|building)'),
  restaurants: trade(
    'restaurant(?!_supply) cafe coffee_shop bakery bar(?=$) pub diner deli bistro',
  ),
  'senior-care': trade(
    'assisted_living nursing_home retirement_(?:home|community) home_health_care',
  ),
  travel: trade('hotel motel inn hostel bed_and_breakfast lodging tourist_attraction'),
};

export const directoryCategories = [...forEveryone, ...Object.keys(trades)];

export const EVERYWHERE = 'GLOBAL';

/** The kinds of directory that take a business with these Google categories. */
export const directoryCategoriesFor = (categories: Category[]) => [
  ...forEveryone,
  ...Object.entries(trades).flatMap(([name, pattern]) =>
    categories.some(({ id }) => pattern.test(id)) ? [name] : [],
  ),
];

interface Directory {
  countries: string[];
  category: string;
}

export const matchDirectories = <D extends Directory>(
  catalogue: D[],
  country: string | null,
  categories: string[],
) =>
  catalogue.filter(
    ({ countries, category }) =>
      categories.includes(category) &&
      countries.some((one) => one === EVERYWHERE || one === country),
  );
