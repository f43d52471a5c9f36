import type { Feature } from '../platform/feature';
import { createAnalyser, type Analyser } from './analyser';
import { mountAnalysis } from './analysis';
import { mountMealRoutes } from './routes';
import { erasePhoto, photoMigrations } from './storedPhotos';

declare module '../platform/feature' {
  interface Parts {
    /** Without one, the model is not looked for until the first photo arrives. */
    analyser?: Analyser;
  }
}

export const meals: Feature = {
  migrations: photoMigrations,
  mount(services) {
    const analyser = services.analyser ?? createAnalyser({ modelFolder: services.env.MEAL_MODEL_DIR });
    mountAnalysis(services, analyser);
    mountMealRoutes(services, analyser);
    services.gate.on('meal', async (store, { id, after }) => after ?? erasePhoto(store, id));
  },
};
