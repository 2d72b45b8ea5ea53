import type { LegalSection } from './legalSection';

export const LAPSE_TERMS =
  'If Pro ends, nothing is deleted. Pro sounds stay in your songs, muted until you have Pro again.';

export const RENEWAL_TERMS =
  'Your store account is charged when you confirm, or when a free trial ends. Monthly and Annual renew automatically unless you cancel at least 24 hours before the period or trial ends. You can manage or cancel them in your store account at any time.';

export const TERMS_OF_USE: LegalSection[] = [
  {
    heading: 'Using Chordlark',
    paragraphs: [
      'You may use Chordlark for personal and professional work on devices that you own or control. The standard licence terms of the store that you got it from also apply.',
    ],
  },
  {
    heading: 'Your music is yours',
    paragraphs: [
      'Chordlark claims no rights in what you write, play or export. You may release and sell music made with its chords, patterns and sounds, with no royalties to pay.',
      'Only import files that you have the right to use.',
    ],
  },
  {
    heading: 'Paying for Pro',
    paragraphs: [
      'Pro is sold as a monthly subscription, an annual subscription or a single Lifetime purchase. The store shows the price and any free trial before you confirm.',
      RENEWAL_TERMS,
      'Buying Lifetime or deleting the app does not cancel a subscription. Refunds are handled by the store, under its own rules.',
      'A purchase covers the devices on one store account. It cannot move between the App Store and Google Play.',
    ],
  },
  { heading: 'When Pro ends', paragraphs: [LAPSE_TERMS] },
  {
    heading: 'Keeping your work safe',
    paragraphs: [
      'Your work is stored on your device, and deleting the app deletes it. You can save a backup file from Settings at any time, with or without Pro.',
    ],
  },
  {
    heading: 'Warranty',
    paragraphs: [
      'As far as the law allows, Chordlark is provided as it is, without a warranty. Nothing in these terms limits your legal rights as a consumer.',
    ],
  },
];
