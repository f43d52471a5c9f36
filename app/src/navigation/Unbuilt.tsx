import type { ReactElement } from 'react';
import { Screen } from '../components';

export const Unbuilt = ({ route }: { route: { name: string } }): ReactElement => <Screen title={route.name} />;
