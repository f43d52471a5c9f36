export const TABS = {
  Dashboard: { icon: 'home', label: 'shell.tabs.today' },
  Medications: { icon: 'pill', label: 'shell.tabs.meds' },
  Meals: { icon: 'food-apple', label: 'shell.tabs.meals' },
  HealthHub: { icon: 'heart-pulse', label: 'shell.tabs.health' },
  CareTeam: { icon: 'account-group', label: 'shell.tabs.team' },
} as const;

export type TabName = keyof typeof TABS;

export const isTab = (name: string): name is TabName => name in TABS;
