import { showToast, type ToastContent } from '../../services/toast';
import type { AppEvent } from '../../store/appEvent';

const EVENT_TOASTS: Record<AppEvent['type'], ToastContent> = {
  playerFailed: {
    kind: 'error',
    title: "Couldn't play sound",
    detail: 'Close other apps that use audio and try again.',
  },
  fileWriteFailed: {
    kind: 'error',
    title: "Couldn't play sound",
    detail: 'This device may be out of space. Free some up and try again.',
  },
  durationLimitReached: {
    kind: 'info',
    title: 'Paused after 10 minutes',
    detail: 'Press Play to carry on from here.',
  },
  settingsSaveFailed: {
    kind: 'error',
    title: "Couldn't save your settings",
    detail: 'They apply until you close Chordlark.',
  },
  midiOutputLost: { kind: 'error', title: 'MIDI output lost' },
  sustainAutoEnabled: {
    kind: 'info',
    title: 'Hold is on',
    detail: 'A chord now lasts as long as you touch its pad.',
  },
};

export function showEventToast(event: AppEvent): void {
  showToast(EVENT_TOASTS[event.type]);
}
