import { cleanPhoto } from '../photo';
import { serve } from './background';

serve(cleanPhoto);
