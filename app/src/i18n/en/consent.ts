export const consent = {
  yes: 'Yes',
  no: 'No',
  title: 'Privacy',
  intro: 'Each of these is off until you turn it on. We never sell your data. Choose who sees it in Care Team.',
  healthData: {
    label: 'Keep my health data',
    question: 'May we keep your health data?',
    notice:
      'We keep the medicines, meals and notes that you log, to remind you and show your history. Only you and the people you choose can see them. You can turn this off in Privacy.',
    stops: 'You and your team can no longer log anything new. What is already kept is not erased.',
  },
  location: {
    label: 'Location in alerts',
    question: 'May alerts say where you are?',
    notice:
      'We read your location only when you send an alert, so that help can find you. Only the people who get your alerts see it. You can turn this off in Privacy.',
    stops: 'Your alerts will no longer say where you are.',
  },
  turnOff: 'Turn off',
  turnOn: 'Turn on',
  on: 'On',
  off: 'Off',
} as const;
