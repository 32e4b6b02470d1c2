import { registerRootComponent } from 'expo';

import { App } from '~/App';

import { createBrowserServices } from './createBrowserServices';

export async function startPreview(): Promise<void> {
  const services = await createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}
