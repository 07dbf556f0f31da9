export const lock = {
  locked: {
    title: 'Sheaf is locked',
    message: 'Unlock with your face, fingerprint or phone passcode.',
    action: 'Unlock',
  },
  noPasscode: {
    title: 'No passcode set',
    message:
      'This phone no longer has a passcode, so Sheaf can’t confirm it’s you. Set one in your phone’s settings and the lock works again.',
    action: 'Open Sheaf',
  },
  prompts: { unlock: 'Unlock Sheaf', enable: 'Turn on app lock', disable: 'Turn off app lock' },
  row: {
    title: 'App lock',
    subtitle: 'Biometrics or passcode',
    needsPasscode: 'Needs a phone passcode',
    explanationTitle: 'Set a passcode first',
  },
};

export const lockErrors = {
  authenticationFailed: 'Couldn’t confirm it’s you',
  passcodeRequired:
    'App lock uses your phone’s own passcode, face or fingerprint, and this phone has none. Set a passcode in your phone’s settings, then turn on app lock here.',
};
