export default {
  title: 'Unlock',
  licence: 'Licence',
  trial: 'Trial',
  unlocked: 'Unlocked',
  unlockedSince: 'Since {{unlockedAt, dateTime}}',
  unlockedBanner: 'This phone is unlocked',
  tokenNotSaved: 'The token is not saved yet',
  tokenNotSavedAdvice:
    "The phone's storage may be full. Free some space, and saving resumes by itself. If the app returns to Trial, download the token again with the same e-mail.",
  deviceId: {
    label: 'Device ID',
    copy: 'Copy',
    copied: 'Device ID copied',
  },
  form: {
    header: 'Purchase e-mail',
    footer:
      'The e-mail is sent once with the device ID, and is never stored on this phone.',
    email: 'E-mail',
    placeholder: 'Required',
    download: 'Download token',
    downloading: 'Downloading the token…',
  },
  errors: {
    offline: 'Connect to the internet to download the token',
    invalidEmail: 'Enter the full e-mail address of the purchase',
    noPurchase: 'No purchase found for this e-mail',
    boundToOtherDevice: 'Token is bound to another device',
    failed: 'Could not download the token. Try again later.',
  },
  limits: {
    trialHeader: 'Limits that unlocking removes',
    unlockedHeader: 'On this phone',
    footer:
      "A token is tied to one phone for that phone's life, and cannot be moved to another.",
    exports: 'Exports',
    allEntries: 'All entries',
    firstEntries: 'First {{limit, number}} entries',
    wifiSend: 'Wi-Fi send',
    available: 'Available',
    notAvailable: 'Not available',
  },
} as const;
