import type {PropsWithChildren} from 'react';

import {useRequiredUpdate} from '../../hooks/useRequiredUpdate';
import {UpdateRequiredScreen} from './UpdateRequiredScreen';

/**
 * Unmounts `children` while the installed version is unsupported, so that no
 * screen, deep link or outbox request can run.
 */
export function UpdateGate({children}: PropsWithChildren) {
  const {isUpdateRequired, ...check} = useRequiredUpdate();
  return isUpdateRequired ? <UpdateRequiredScreen {...check} /> : children;
}
