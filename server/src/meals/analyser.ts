import type { Estimate, ModelState } from '@hct/domain/meals';
import { setTimeout } from 'node:timers/promises';
import { findImageWeights, type Download } from './model/weights';
import { inBackground } from './processes/background';
import type { Task } from './processes/estimating';

/** Long enough to find a model that is already on the disk. */
const GLANCE_MS = 250;

export type Analyser = {
  /** Gets the model if it is missing. Resolves when that has worked or failed, and never rejects. */
  prepare(): Promise<void>;
  /** Prepares too, but does not wait for a download. */
  state(): Promise<ModelState>;
  /** Null when the photo does not show food. Contacts no one. */
  analyse(photo: Buffer): Promise<Estimate | null>;
  stop(): void;
};

type Options = Pick<Download, 'url' | 'folder'> & { modelFolder?: string; report?(line: string): void };

export function createAnalyser({ modelFolder, report, ...source }: Options): Analyser {
  const estimating = inBackground<Task, Estimate | null>(new URL('processes/estimating.ts', import.meta.url));
  const stopping = new AbortController();
  let state: ModelState = { status: 'loading', percent: 0 };
  let weightsFile: string | undefined;
  let preparing: Promise<void> | undefined;

  function onProgress(percent: number): void {
    if (percent % 10 === 0 && percent !== state.percent) report?.(`Downloading the meal photo model: ${percent}%`);
    state = { status: 'loading', percent };
  }

  async function findWeights(): Promise<void> {
    try {
      weightsFile ??= await findImageWeights(modelFolder, { ...source, onProgress, signal: stopping.signal });
      state = { status: 'ready' };
    } catch (error) {
      const isNews = state.status !== 'unavailable' && !stopping.signal.aborted;
      if (isNews) report?.(`Meal photos will wait, because their model is unavailable: ${(error as Error).message}`);
      state = { status: 'unavailable' };
    }
  }

  const prepare = (): Promise<void> => (preparing ??= findWeights().finally(() => (preparing = undefined)));

  return {
    prepare,
    state: () => Promise.race([prepare(), setTimeout(GLANCE_MS)]).then(() => state),
    analyse: (photo) => estimating.run({ weightsFile: weightsFile!, photo }),
    stop() {
      stopping.abort();
      estimating.stop();
    },
  };
}
