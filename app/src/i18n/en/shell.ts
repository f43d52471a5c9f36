export const shell = {
  tabs: { today: 'Today', meds: 'Meds', meals: 'Meals', health: 'Health', team: 'Team' },
} as const;
