import type { RecordInput } from './saveRecord';

export interface SampleRecord extends Omit<RecordInput, 'files'> {
  /** Filenames in dev/specimens. */
  specimens: string[];
  /** The content of a text part. */
  text?: string;
  savedOn: string;
}

/** Fictional records, oldest first. */
export const SAMPLE_RECORDS = {
  contract: {
    title: '房屋租赁合同',
    category: 'Home',
    specimens: ['rental-contract-zh.jpg'],
    archived: true,
    savedOn: '2026-03-15',
  },
  parking: {
    title: 'Parking permit',
    category: 'Home',
    specimens: [],
    text: 'Resident parking permit RP-2291\nZone C, Juniper Lane\nRenew at the town hall with proof of address.',
    reminders: [{ type: 'expiry', dueDate: '2026-12-31' }],
    savedOn: '2026-04-02',
  },
  letter: { title: 'Kündigungsbestätigung', specimens: ['letter-de.jpg'], savedOn: '2026-04-20' },
  membership: {
    title: 'Climbing club card',
    category: 'Memberships',
    specimens: ['membership-card-dark.jpg'],
    reminders: [{ type: 'renewal', dueDate: '2027-04-30', repeat: 'yearly' }],
    savedOn: '2026-05-04',
  },
  passport: {
    title: 'Passport',
    category: 'Identity',
    note: 'Renew at the consular office. Allow six weeks.',
    specimens: ['passport-page.jpg'],
    reminders: [{ type: 'expiry', dueDate: '2028-06-18', offsetDays: 30 }],
    savedOn: '2026-07-21',
  },
  insurance: {
    title: 'Home contents insurance',
    category: 'Insurance',
    specimens: ['insurance-policy.pdf'],
    reminders: [{ type: 'renewal', dueDate: '2027-10-15', offsetDays: 30, repeat: 'yearly' }],
    savedOn: '2026-10-15',
  },
  receipt: {
    title: 'Laptop receipt',
    category: 'Receipts',
    note: 'Proof of purchase for the two-year warranty.',
    specimens: ['laptop-receipt.jpg'],
    reminders: [{ type: 'expiry', dueDate: '2028-11-27', offsetDays: 30, label: 'Warranty ends' }],
    savedOn: '2026-11-27',
  },
  lease: {
    title: 'Apartment lease',
    category: 'Home',
    note: 'Signed with Harbourgate Lettings. Give 60 days of notice.',
    specimens: ['lease-3-pages.pdf', 'lease-photo.jpg'],
    reminders: [
      { type: 'payment', dueDate: '2027-02-01', offsetDays: 1, repeat: 'monthly', label: 'Rent' },
      { type: 'renewal', dueDate: '2027-08-31', offsetDays: 30 },
    ],
    savedOn: '2026-12-12',
  },
  bill: {
    title: 'Electricity bill, December',
    category: 'Home',
    specimens: ['electricity-bill.jpg'],
    reminders: [{ type: 'payment', dueDate: '2027-01-28' }],
    savedOn: '2027-01-05',
  },
  idCard: {
    title: 'National ID card',
    category: 'Identity',
    specimens: ['id-card-front.jpg', 'id-card-back.jpg'],
    reminders: [{ type: 'expiry', dueDate: '2032-09-01', offsetDays: 30 }],
    savedOn: '2027-01-09',
  },
} satisfies Record<string, SampleRecord>;

export type SampleName = keyof typeof SAMPLE_RECORDS;
