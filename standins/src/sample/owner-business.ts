import type { OpeningHours } from '../google/types';

export const hoursOn = (days: string[], opens: string, closes: string): OpeningHours[] =>
  days.map((day) => ({ day, opens, closes }));

export const WEEKDAYS = ['MONDAY', 'TUESDAY', 'WEDNESDAY', 'THURSDAY', 'FRIDAY'];

/** The invented practice of `owner@demo.example`. Its profiles and its website both use these. */
export const ownerBusiness = {
  name: 'Larkspur Family Dental',
  description:
    'Gentle dentistry for the whole family: check-ups, cleanings, fillings, crowns, whitening and same-day emergency visits. New patients are welcome at both of our offices.',
  branches: [
    {
      title: 'Larkspur Family Dental Alder Falls',
      storeCode: 'LFD-01',
      address: {
        lines: ['214 Millrace Avenue'],
        town: 'Alder Falls',
        region: 'OR',
        postalCode: '97301',
      },
      phone: '(503) 555-0142',
      hours: [...hoursOn(WEEKDAYS, '08:00', '17:30'), ...hoursOn(['SATURDAY'], '09:00', '13:00')],
    },
    {
      title: 'Larkspur Family Dental Heron Bay',
      storeCode: 'LFD-02',
      address: {
        lines: ['58 Tidewater Road', 'Suite 2'],
        town: 'Heron Bay',
        region: 'OR',
        postalCode: '97365',
      },
      phone: '(541) 555-0177',
      hours: hoursOn(WEEKDAYS, '09:00', '17:00'),
    },
  ],
};
