import { once } from 'lodash-es';
import { estimateMeal } from '../estimate/estimate';
import { openImageEncoder } from '../model/imageEncoder';
import { serve } from './background';

export type Task = { weightsFile: string; photo: Buffer };

const openOnce = once(openImageEncoder);

serve(async ({ weightsFile, photo }: Task) => {
  const look = await openOnce(weightsFile);
  return estimateMeal(await look(photo));
});
