import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { PHONE_WINDOW, pressButton, runAndSettle } from '../../../../test/support/app';
import { spyOnAuditions } from '../../../../test/support/chordFactory';
import {
  listActiveKeyNames,
  launchBuilder,
  launchCustomVoicingEditor,
  launchFactoryVoicingEditor,
  pressKeys,
} from '../../../../test/support/voicingEditor';
import { getKeyBounds } from '../../../components/voicing/keyGeometry';
import { createCustomVoicing } from '../../../music/customVoicings';

const EIGHT_NOTES = [48, 52, 55, 60, 64, 67, 72, 76];
const NOTE_NAME_PATTERN = /^[A-G][♯♭]?-?\d$/;

function launchWithNotes(notes) {
  return launchCustomVoicingEditor(createCustomVoicing(notes, 'Dawn', new Date(0)));
}

describe('piano keys', () => {
  it('cover notes 0-127', async () => {
    await launchBuilder();

    expect(
      screen.getAllByLabelText(NOTE_NAME_PATTERN, { includeHiddenElements: true }),
    ).toHaveLength(128);
  });

  it('are hidden from a screen reader outside the visible octave', async () => {
    await launchBuilder();

    expect(screen.getAllByRole('checkbox')).toHaveLength(13);
  });

  it('update the detected name and mood', async () => {
    await launchFactoryVoicingEditor();

    await pressKeys('E4', 'E♭4');

    expect(screen.getByRole('heading', { name: 'Cm' })).toBeOnTheScreen();
    expect(screen.getByText('Sad · 3 of 8 notes')).toBeOnTheScreen();
  });

  it('play their note on the Jam instrument', async () => {
    const { audio } = await launchBuilder({ settings: { jamInstrument: 'guitar' } });
    const noteOn = jest.spyOn(audio.synth, 'noteOn');

    await pressKeys('A4');

    expect(noteOn).toHaveBeenCalledWith(69, expect.any(Number), 'guitar');
  });

  it('refuse a ninth note with the reason', async () => {
    await launchWithNotes(EIGHT_NOTES);

    await pressKeys('D4');

    expect(listActiveKeyNames()).not.toContain('D4');
    expect(screen.getByText('8 notes is the limit. Remove one first.')).toBeOnTheScreen();
  });
});

describe('piano scrolling', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const getOffsetPt = (note) => (getKeyBounds(note).left * PHONE_WINDOW.width) / 8;

  it('opens on the active notes', async () => {
    await launchWithNotes([24, 28, 31, 36]);

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ x: getOffsetPt(24) }));
  });

  it('follows an octave shift', async () => {
    await launchWithNotes([24, 28, 31, 36]);

    await pressButton('Octave +');

    expect(scrollTo).toHaveBeenLastCalledWith({ x: getOffsetPt(36), animated: true });
  });

  it('does not follow a key press', async () => {
    await launchFactoryVoicingEditor();
    scrollTo.mockClear();

    await pressKeys('C7');

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('reports the visible keys as the value of the overview', async () => {
    await launchWithNotes([24, 28, 31, 36]);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'C1 to C2' });
  });

  it('advances one viewport for the increment accessibility action', async () => {
    await launchBuilder();
    const overview = screen.getByRole('slider', { name: 'Keyboard position' });

    await runAndSettle(() =>
      fireEvent(overview, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    // The mocked scroll view reports no scroll events, so its offset is still 0.
    expect(scrollTo.mock.lastCall[0].x).toBeCloseTo(PHONE_WINDOW.width);
  });
});

describe('edit buttons', () => {
  it.each([
    ['Invert up', [64, 67, 72]],
    ['Invert down', [55, 60, 64]],
    ['Octave +', [72, 76, 79]],
    ['Octave −', [48, 52, 55]],
    ['Add note', [60, 64, 67, 71]],
    ['Remove note', [60, 64]],
    ['Remove E4', [60, 67]],
    ['Play chord', [60, 64, 67]],
  ])('%s on C major plays %j', async (buttonName, expectedNotes) => {
    const { audio } = await launchFactoryVoicingEditor();
    const listAuditionedChords = spyOnAuditions(audio);

    await pressButton(buttonName);

    expect(listAuditionedChords()).toEqual([expectedNotes]);
  });

  it.each([
    { notes: [120, 124, 127], expectedNames: ['Invert up', 'Octave +', 'Add note'] },
    { notes: [0, 4, 7], expectedNames: ['Invert down', 'Octave −'] },
    { notes: EIGHT_NOTES, expectedNames: ['Add note'] },
  ])('$expectedNames are disabled for $notes', async ({ notes, expectedNames }) => {
    await launchWithNotes(notes);

    const buttons = screen.getAllByRole('button', { name: /Invert|Octave|note/, disabled: true });
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedNames);
  });

  it('plays nothing when the last note is removed', async () => {
    const { audio } = await launchBuilder();
    await pressKeys('C4');
    const listAuditionedChords = spyOnAuditions(audio);

    await pressButton('Remove C4');

    expect(listAuditionedChords()).toEqual([]);
  });
});

describe('Undo', () => {
  it('is disabled before the first edit', async () => {
    await launchFactoryVoicingEditor();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('reverts only the latest edit', async () => {
    await launchFactoryVoicingEditor();
    await pressButton('Invert up');
    await pressButton('Octave +');

    await pressButton('Undo');

    expect(listActiveKeyNames()).toEqual(['E4', 'G4', 'C5']);
  });
});
