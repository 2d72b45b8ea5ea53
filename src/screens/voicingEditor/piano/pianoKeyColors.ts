/** The same in every theme. A black key has a label only while it has the chord's colour. */
export const PIANO_KEY_COLORS = { white: '#e9e9ec', black: '#18181b', label: '#000000' };
