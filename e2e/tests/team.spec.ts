import type { Page } from '@playwright/test';
import { expect, fill, press, sees, test } from '../support';

const go = (page: Page, path: string) => page.goto(new URL(`/app/${path}`, page.url()).href);

test('acceptance 8: a removed member no longer has the team', async ({ person, open }) => {
  const [rose, sam] = await Promise.all([person('Rose'), person('Sam')]);
  await rose.addMember(sam, ['viewMeds'], true);
  const [owner, member] = await Promise.all([open(rose), open(sam)]);
  await go(member, 'teams');
  await expect(member.getByTestId('team-row')).toContainText('Rose');

  await go(owner, 'team');
  await press(owner, /Sam/);
  await press(owner, 'Remove from team');
  await sees(owner, 'Nobody else gets your alerts');
  await press(owner, 'Remove');
  await expect.poll(async () => (await sam.get('/teams')).body).toEqual([]);

  await member.reload();
  await sees(member, 'You are not on anyone’s team');
  await go(member, `teams/${rose.id}`);
  await sees(member, 'No access');
});

test('acceptance 9: a member of two teams sees both, and no paywall', async ({ person, open }) => {
  const [rose, walter, sam] = await Promise.all([person('Rose'), person('Walter'), person('Sam')]);
  await walter.addMember(sam, ['viewMeds']);
  const [owner, member] = await Promise.all([open(rose), open(sam)]);
  await go(owner, 'team');
  await press(owner, 'Invite someone');
  await fill(owner, 'Email or phone number', sam.email);
  await owner.getByRole('switch', { name: 'Log care' }).click();
  await press(owner, 'Send invitation');
  await sees(owner, 'Invitation sent');

  await go(member, 'teams');
  await press(member, 'Accept the invitation from Rose');
  await sees(member, 'Waiting for Rose to confirm you');
  await press(owner, /Needs your confirmation/);
  await fill(owner, 'Type your name to agree', 'Rose');
  await press(owner, 'Confirm and share');

  await expect(member.getByTestId('team-row')).toHaveText([/Rose.*Family/, /Walter.*Family/]);
  await press(member, /Rose.*Family/);
  await press(member, 'Care Log');
  await fill(member, 'Note', 'Slept well');
  await press(member, 'Save note');
  await sees(member, /^Sam · /);
  await expect.poll(async () => JSON.stringify((await rose.get('/care-notes')).body)).toContain('Slept well');
  await expect(member.getByText(/subscri|premium/i).filter({ visible: true })).toHaveCount(0);
});
