import transitions from './transitions.json';
import type { DataCredit, TransitionModel } from '../types/transitions';

export const TRANSITION_MODEL: TransitionModel = transitions.model;

/** The data sets that the model was fitted on. */
export const TRANSITION_CREDITS: readonly DataCredit[] = transitions.credits;
