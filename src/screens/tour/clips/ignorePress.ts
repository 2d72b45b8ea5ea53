/** For the required handlers of controls in a clip, which receives no touches. */
export function ignorePress(): void {}
