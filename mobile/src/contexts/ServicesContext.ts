import type { DeviceServices } from '~/services/DeviceServices';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<DeviceServices>('ServicesContext');
