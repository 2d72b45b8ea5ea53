export const HOST_SYSTEMS = ['Mac', 'Windows'] as const;
export type HostSystem = (typeof HOST_SYSTEMS)[number];

export interface ConnectionSteps {
  steps: readonly string[];
  limitation?: string;
}

type StepsByHostSystem = Record<HostSystem, Record<'usb' | 'bluetooth', ConnectionSteps>>;

const SELECT_INPUT_STEP = 'In your music app, choose this device as the MIDI input.';
const ADVERTISE_STEP = 'Tap “Let a computer find this device” and switch on advertising.';
const OPEN_MIDI_STUDIO_STEP =
  'On the Mac, open Audio MIDI Setup › Window › Show MIDI Studio and click the Bluetooth button.';

export const IOS_STEPS: StepsByHostSystem = {
  Mac: {
    usb: {
      steps: [
        'Plug this device into the Mac, and tap Trust if asked.',
        'If nothing appears under USB, open Audio MIDI Setup › Window › Show Audio Devices on the Mac and click Enable under this device.',
        SELECT_INPUT_STEP,
      ],
    },
    bluetooth: {
      steps: [
        ADVERTISE_STEP,
        OPEN_MIDI_STUDIO_STEP,
        'Click Connect beside this device.',
        SELECT_INPUT_STEP,
      ],
    },
  },
  Windows: {
    usb: {
      limitation: "An iPhone or iPad can't send MIDI straight down a cable to Windows.",
      steps: [
        'Plug a USB MIDI interface that needs no driver into this device.',
        "Connect its MIDI Out to the MIDI In of the computer's interface.",
        'In your music app, choose that interface as the MIDI input.',
      ],
    },
    bluetooth: {
      limitation: "Many Windows music apps don't support Bluetooth MIDI.",
      steps: [ADVERTISE_STEP, "Add this device in Windows' Bluetooth settings.", SELECT_INPUT_STEP],
    },
  },
};

const ANDROID_USB_STEPS: ConnectionSteps = {
  limitation: "Some Android devices don't offer MIDI in step 2.",
  steps: [
    'Plug this device into the computer.',
    'Tap the USB notification and choose MIDI.',
    SELECT_INPUT_STEP,
  ],
};

export const ANDROID_STEPS: StepsByHostSystem = {
  Mac: {
    usb: ANDROID_USB_STEPS,
    bluetooth: {
      steps: [
        OPEN_MIDI_STUDIO_STEP,
        'Click Advertise.',
        'Tap “Find a Bluetooth device” here and choose the Mac.',
        SELECT_INPUT_STEP,
      ],
    },
  },
  Windows: {
    usb: ANDROID_USB_STEPS,
    bluetooth: {
      limitation: "Chordlark for Android can't reach Windows over Bluetooth. Use a cable.",
      steps: [],
    },
  },
};
