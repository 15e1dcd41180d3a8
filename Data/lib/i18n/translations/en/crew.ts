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
    pairingRequired: {
      title: 'Not sent. This phone had joined this count.',
      message: 'Join the crew again, and the phone sends by itself.',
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

  join: {
    title: 'Join a crew',
    summary:
      "Takes the item master and rules from the crew leader's computer, and sends the count by itself.",
    confirm: 'Join',
    needsUnlock: 'Joining a crew is not in the trial',
    unlock: 'Unlock',
    incompleteCode: 'The join code was not read in full. Scan it again.',
    name: 'Your name',
    host: 'Host',
    pin: 'PIN',
    fieldsFooter:
      "Scan the join code under Phones on the leader's computer, or type the host and PIN beside it.",
    invalidPin: 'Enter the {{length}} digits that the computer shows',
    heldCount: {
      header: 'The count on this phone',
      lastEntry: 'Last entry {{time, dateTime}}',
      keep: "Add them to the crew's count",
      delete: 'Delete them first',
      footer: 'Add them only if they are from this store and this visit.',
      sentFooter:
        'They were already sent to a computer. Add them only if they are from this store and this visit.',
      unanswered:
        "First choose whether this phone's entries belong to the crew's count",
    },
    replaced: {
      header: 'Joining replaces',
      master: 'Your item master',
      masterDetail:
        '{{fileName}}, if the computer has one. You can import it again after you leave.',
      rules: 'Your counting rules',
      rulesDetail:
        'With scale labels, departments and currency. Yours return when you leave.',
      crew: 'Your current crew',
      crewWithUnsent: '{{visitName}}, which has not received everything',
    },
    joining: 'Joining…',
    joined: 'You joined {{visitName}}',
    joinedDetail: 'Count as usual. This phone now sends by itself.',
    setupPending:
      'The item master and rules have not arrived yet. The phone keeps trying.',
  },

  membership: {
    title: 'Crew',
    notJoined: 'This phone is not in a crew.',
    visit: 'Count',
    status: 'Status',
    statusFooter:
      'The phone sends at each change of section and after a pause. Out of range, it keeps counting and sends later.',

    finish: 'I have finished',
    finishFooter:
      'Tells the leader that your count is complete. Counting again undoes it.',
    leave: 'Leave the crew',
    leaveQuestion: 'Leave {{visitName}}?',
    leaveConfirm: 'Leave',
    leaveAnyway: 'Leave without telling the computer',
    leaveUnsent: 'Leave without sending the rest',
    leaveFooter:
      "What you sent stays in the store's total, and your entries stay on this phone. The crew's item master is removed.",
  },

  status: {
    sent: 'Sent',
    finished: 'Sent, and finished',
    entriesWaiting_one: '{{count, number}} entry waiting',
    entriesWaiting_other: '{{count, number}} entries waiting',
    changesWaiting: 'Changes waiting',
    removed: 'Removed from the crew',
  },

  deletion: {
    header: 'The total of {{visitName}}',
    keep: 'Keep these entries in the total',
    keepDetail: 'They are a real count.',
    discard: 'Take them out of the total',
    discardDetail: 'They were a mistake or a test.',
    footer:
      "Choose one before you delete. The leader's computer follows as soon as it is in range.",
  },

  failures: {
    unreachable: {
      title: 'Computer not reachable',
      message:
        'Check that this phone is on the same Wi-Fi as the computer, and that its program is running. If that Wi-Fi has no internet, switch mobile data off.',
    },
    otherVisit: {
      title: 'The computer has another count open',
      message:
        'Ask the leader to open the count that you joined, or leave this crew.',
    },
    removed: {
      title: 'This phone was removed from the crew',
      message: 'Its entries are still here. Scan the join code to join again.',
    },
    wrongPin: {
      title: 'The PIN is not right',
      message: 'Use the PIN or join code that the computer shows now.',
    },
    rateLimited: {
      title: 'Too many wrong PINs',
      message: 'Wait a minute, then try again.',
    },
    nameTaken: {
      title: 'Another phone has this name',
      message: 'Add an initial or a number to yours.',
    },
    unexpectedResponse: {
      title: 'The computer did not accept this',
      message:
        'Check the host, and that the computer program is up to date and has disk space.',
    },
    permissionDenied: {
      title: 'Local network access is off',
      message:
        "Allow it for Shelftally in the phone's settings, then try again.",
    },
    notSaved: {
      title: 'Could not save on this phone',
      message: 'Free some storage space, then try again.',
    },
  },
} as const;
