export const errors = {
  required: 'This is needed.',
  tooLong: 'This is too long. Shorten it.',
  invalid: 'Check this value.',
  date: 'Enter a real date.',
  time: 'Enter a time between 00:00 and 23:59.',
  zone: 'This time zone is not known.',
  number: 'Enter a number such as 2, 0.5 or 1200, with no thousands separator.',
  offline: 'No connection. Check your signal and try again.',
  noVoice: 'This browser has no voice of its own to read with.',
  noAccess: 'No access',
  unexpected: 'Something went wrong. Try again.',
} as const;
