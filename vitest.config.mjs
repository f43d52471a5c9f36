import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['{domain,tools}/src/**/*.test.ts'], ...shared() } },
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], ...shared() } },
    ],
  },
});

function shared() {
  return { setupFiles: ['scripts/seedProperties.mjs'], testTimeout: 120_000, hookTimeout: 120_000 };
}
