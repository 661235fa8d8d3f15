export const settings = {
  title: 'Settings',
  serviceNotification: {
    title: 'Move in progress',
    body: 'Tiedown is sharing your location with dispatch.',
  },
  tracking: {
    title: 'Tracking',
    label: 'Share my location',
    description: 'Dispatch sees where you are, only while a move is in progress.',
    battery:
      'Continuous background GPS can drain the battery heavily. Contact your system administrator to change how often it updates.',
    mode: {
      background: 'Updates every {{intervalSec}} seconds during a move',
      foreground: 'Limited tracking: only while Tiedown is open',
      disabled: 'Dispatch can see that tracking is off',
      permission_denied: 'Not tracking: this phone doesn’t allow location',
    },
  },
  permissions: {
    title: 'Permissions',
    name: {
      location: 'Location',
      backgroundLocation: 'Background location',
      camera: 'Camera',
      notifications: 'Notifications',
    },
    status: { granted: 'Allowed', denied: 'Not allowed', undetermined: 'Not set' },
    needsLocation: 'Allow location first',
    allow: 'Allow',
  },
  language: { title: 'Language', phone: 'Same as the phone', en: 'English', es: 'Español' },
  version: 'Tiedown {{version}}',
  scanner: {
    intro: 'Tiedown works with any Bluetooth scanner that has a keyboard mode.',
    pairTitle: 'Pair a scanner',
    steps: {
      mode: {
        title: 'Set it to keyboard mode',
        text: 'Scan the “HID” or “keyboard” barcode in its manual.',
      },
      pair: {
        title: 'Pair it with this phone',
        text: 'Choose it in the phone’s Bluetooth settings.',
      },
      suffix: {
        title: 'End each scan with Enter',
        text: 'Scan the “Enter” or “CR suffix” barcode. Tab works too.',
      },
    },
    keyboardNote:
      'A connected scanner can hide the on-screen keyboard. Switch the scanner off to type.',
    testTitle: 'Test a scan',
    field: 'Tap here, then scan',
    hint: 'If the text stays in the field, repeat step 3.',
    result: {
      vin: 'Your scanner works. It read this VIN:',
      other:
        'Your scanner is connected, but this isn’t a VIN. If it should be, set the scanner to a US keyboard layout.',
    },
  },
};
