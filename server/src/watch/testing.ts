import type { Face } from '@hct/domain/watch';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Reply, TestPerson, World } from '../testing/world';

export const fixture = (name: string): Record<string, unknown> =>
  JSON.parse(readFileSync(new URL(`../../../watch/fixtures/${name}.json`, import.meta.url), 'utf8'));

/** A watch whose reports are the protocol's fixtures, brought up to date. */
export class TestWatch {
  constructor(
    private readonly world: World,
    readonly id: string,
    readonly token: string,
  ) {}

  static async pair(world: World, owner: TestPerson): Promise<TestWatch> {
    const { code } = (await owner.post('/watch/codes')).body;
    const { body } = await world.request('POST', '/watch/pair', { ...fixture('pair-request'), code });
    return new TestWatch(world, body.watchId, body.token);
  }

  report(type: string, changes: object = {}): Record<string, unknown> {
    const at = new Date(this.world.now()).toISOString();
    const report = fixture(`report-${type}`);
    const location = report.location ? { ...report.location, at } : undefined;
    return { ...report, id: randomUUID(), at, location, ...changes };
  }

  post(...reports: object[]): Promise<Reply> {
    const sentAt = new Date(this.world.now()).toISOString();
    return this.world.request('POST', '/watch/reports', { sentAt, reports }, this.token);
  }

  async send(type: string, changes?: object): Promise<Face> {
    return (await this.post(this.report(type, changes))).body.face;
  }

  async face(): Promise<Face> {
    return (await this.world.request('GET', '/watch/face', undefined, this.token)).body;
  }
}
