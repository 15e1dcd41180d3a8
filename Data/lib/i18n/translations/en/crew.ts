export default {
  sendGroup: {
    footer: 'Sends the count to the computer at {{address}}.',
    needsAddress: "Sending needs the computer's address.",
    needsUnlock:
      "Not available in the trial. Tap Unlock below, then set the computer's address in Settings.",
    setAddress: 'Set the address in Settings',
  },

  send: {
    title: 'Send over Wi-Fi',
    footer: 'The entries stay on this phone.',
    sending: 'Sending…',
    testing: 'Testing the connection…',
    computer: 'Computer',
    notSet: 'Not set',
    count: 'Count',
    sendAnyway: 'Same store: send them',
  },

  results: {
    sent: {
      title_one: 'Sent {{count, number}} entry',
      title_other: 'Sent {{count, number}} entries',
      confirmed: 'The computer has received the count.',
      unconfirmed:
        'The computer did not confirm that it saved them. Check there before you delete this count.',
    },
    test: {
      title: 'The connection works',
      confirmed: 'Nothing is counted yet, so this was only a test.',
      unconfirmed:
        'Something answered, but it may not be the computer program. Check the host and port in Settings.',
    },
    otherVisit: {
      title: "Not sent. Is this the same store's count?",
      message:
        'This phone already sent entries to another count on a computer. If they are from another store, delete them first, or they will be added to this one.',
    },
    unreachable: {
      title: 'Computer not reachable at {{address}}',
      message:
        'Check that the computer program is running, and that this phone is on the same Wi-Fi. If that Wi-Fi has no internet, switch mobile data off. On an iPhone, also allow Shelftally in Settings > Privacy & Security > Local Network.',
    },
    httpError: {
      title: 'The computer answered with error {{statusCode}}',
      message:
        'It did not accept the count. Check the computer program, and the host and port in Settings.',
    },
    permissionDenied: {
      title: 'Local network access is off',
      message:
        "Allow it for Shelftally in the phone's settings, then try again.",
    },
    unavailable: {
      title: 'No computer is set',
      message: 'Unlock Shelftally, then set the Wi-Fi host in Settings.',
    },
    failed: {
      title: 'Could not send the count',
      message: 'Try again, or export a JSON file instead.',
    },
    cancelled: 'Sending was cancelled',
  },
} as const;
