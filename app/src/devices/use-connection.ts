import {
  type Connectable,
  type DeviceConnection,
  unconnected,
} from '@coached/domain/devices/connection';
import { accountScope } from '@coached/domain/sync/scope';
import { useViewer } from '../accounts/person.tsx';
import { useRow } from '../sync/use-rows.ts';

export function useConnection(id: Connectable): DeviceConnection {
  return useRow(accountScope(useViewer().id), 'connections', id) ?? unconnected(id);
}
