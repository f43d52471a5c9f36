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
  insights: {
    label: 'Morning briefing',
    question: 'May we write you a morning briefing?',
    notice:
      'We sum up your sleep, activity, readings, medicines, meals and appointments each day, to show you what has changed. Your care team sees only the parts that you share with them. You can turn this off in Privacy.',
    stops: 'You and your team will get no new briefings.',
  },
  healthStore: {
    label: 'Apple Health',
    question: 'May we read from Apple Health?',
    notice:
      'We copy the sleep, steps and readings that you allow, from the past year onwards, to our server for your charts and briefing. Only you and the people you choose can see them. You can turn this off in Privacy.',
    stops: 'Nothing new will be read from Apple Health.',
  },
  mealPhotos: {
    label: 'Analyse meal photos',
    question: 'May we analyse your meal photos?',
    notice:
      'A model on our own server estimates the foods and calories in each meal photo. No photo goes to another company or trains a model. You can turn this off in Privacy.',
    stops: 'New photos are kept but not analysed. Earlier estimates stay.',
  },
  turnOff: 'Turn off',
  turnOn: 'Turn on',
  on: 'On',
  off: 'Off',
} as const;
