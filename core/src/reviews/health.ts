import type { Category } from '../profile';
import { spansOf } from './words';

const HEALTH =
  /(?:^|_)(?:dent(?:al|ist|ure)|doctor|physi(?:cian|o|cal_exam)|clinic|hospi(?:tal|ce)(?:_|$)|medic|surg|psych|pharmac|opt(?:ometr|ician)|nurs(?:e_|e$|ing)|rehab|counsel(?:l?or|ing)|urgent_care|emergency_(?:room|care)|midwi|acupunct|chiropract|osteopath|naturopath|homeopath|health|fertility|dialysis|maternity|pregnancy|birth_center|family_planning|addiction|treatment_center|assisted_living|eye_care|hearing_aid|dieti[ct]ian|nutritionist|internist|allergist|obstetric|orthop|diagnostic_center|blood_|mri_|x_ray|std_|hiv_|cancer|weight_loss|general_practitioner|family_practice)|dontist|therap|iatr|(?:cardi|dermat|gyn(?:a)?ec|neur|onc|ur|radi|ophthalm|endocrin|enter|rheumat|audi|nephr|pulmon|h(?:a)?emat|path|laryng|esthesi|immun|sex)ologist/;
const NOT_HEALTH =
  /animal|veterin|(?:^|_)pet_|tree_|health_(?:food|club|and_beauty)|insurance|suppl(?:y|ier)|manufacturer|equipment|wholesaler|school|(?:career|credit)_counsel|water_|sewage|wildlife/;

/** Whether its customers are patients, going by any of its Google categories. */
export const isHealthBusiness = (categories: Category[]) =>
  categories.some(({ id }) => HEALTH.test(id) && !NOT_HEALTH.test(id));

const CARE = `visits?|appointments?|treatments?|procedures?|surger(?:y|ies)|operation|exam(?:ination)?s?|check-? ?ups?|cleanings?|consultations?|sessions?|therapy|care|recovery|results?|diagnosis|condition|symptoms?|pain|injury|prescriptions?|medications?|records?|chart|x-?rays?|scans?|tests?|bill|insurance|stay|case|teeth|tooth|smile|gums|crowns?|fillings?|braces|implants?|root canal|extractions?|whitening|veneers|dentures|pregnancy|doctor|dentist|hygienist|therapist|surgeon|nurse|experience|time with us`;
const TREATMENTS = `root canal|crowns?|fillings?|implants?|braces|invisalign|aligners|veneers|dentures|extraction|tooth|x-?rays?|surgery|injections?|stitches|diagnosis|prescription|medication`;
const YOU = `you(?:['’](?:re|ve|d))?`;

const confirmations = [
  `(?:your|his|her) (?:[\\p{L}'’-]{1,20} ){0,2}(?:${CARE})`,
  `(?:being|been|as|having you as|${YOU}(?: are| were)?(?: not| never)?) (?:such )?(?:an?|our|one of our) (?:[\\p{L}-]{1,20} ){0,2}(?:patients?|clients?)`,
  `patients like you|having you(?: [\\p{L}]{1,20}){1,4} as (?:our )?patients|part of (?:our|the) (?:[\\p{L}]{1,20} ){0,2}family`,
  `(?:the|that|those|these) (?:[\\p{L}-]{1,20} )?(?:${TREATMENTS})`,
  `your (?:son|daughter|child(?:ren)?|kids?|baby|little one|husband|wife|mother|father|mum|mom|dad)`,
  `${YOU} (?:are |were |have )?(?:now )?(?:healing|healed|recovering|recovered|pain.free|in pain|arrived|waited|had to wait|kept waiting|refused|declined|booked|paid)`,
  `(?:see|seeing|saw|seen|meet|meeting|met|refunded|billed|charged|treat|treating|treated|examined|examining|diagnosed|prescribed|(?:caring|cared|care) for|(?:take|taking|took) (?:good |great )?care of|operated on|(?:have|having|welcome|welcoming)(?= you (?:back|in|here|again))) you`,
  `${YOU} (?:last |first |recently |had |have |were |was )?(?:visited|came (?:in|to|by)|come (?:in|back)|attended|missed|cancell?ed|seen|treated|diagnosed|prescribed|referred|admitted|charged|billed|chose|trusted)`,
  `${YOU} (?:had|have had|needed|received) (?:an? |the |such an? )?(?:[\\p{L}-]{1,20} ){0,2}(?:${CARE})`,
  `for (?:choosing|visiting|trusting|coming (?:in|to|by))`,
  `(?:feeling|feel) (?:much |so much )?better|(?:speedy|quick|full) recovery|our records|no record of you`,
  `the (?:${CARE}) (?:went|you|we (?:did|gave|performed))`,
  // The commonest forms in Spanish, French and German.
  `(?:su|tu) (?:visita|cita|tratamiento|consulta)|votre (?:visite|rendez-vous|traitement|consultation)|ihre[nmr]? (?:besuch|termin|behandlung)`,
];
const CONFIRMATION = new RegExp(`(?<!\\p{L})(?:${confirmations.join('|')})(?!\\p{L})`, 'giu');

/** Wording that tells the world that the reviewer is a patient, came in or was treated. */
export const findPatientWording = (text: string) => spansOf(text, CONFIRMATION);
