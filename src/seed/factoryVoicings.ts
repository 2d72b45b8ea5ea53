import voicings from './voicings.json';
import type { Voicing, VoicingsById } from '../types/voicing';

export const FACTORY_VOICINGS = voicings as readonly Voicing[];

export const FACTORY_VOICINGS_BY_ID: VoicingsById = new Map(
  FACTORY_VOICINGS.map((voicing) => [voicing.id, voicing]),
);
