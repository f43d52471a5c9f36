import type { ReactElement } from 'react';
import { useLook } from '../../hooks/useLook';
import { CareHome } from './CareHome';
import { WellnessHome } from './WellnessHome';

export const Dashboard = (): ReactElement => (useLook().isCare ? <CareHome /> : <WellnessHome />);
