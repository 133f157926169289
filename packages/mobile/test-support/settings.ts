import { pressControl, renderApp } from './render-app';
import { createTestServices } from './test-services';

export async function openSettings() {
  await pressControl('tab', 'Library');
  await pressControl('button', 'Settings');
}

/** By default, storage already holds the records of a first launch. */
export async function renderSettings(services = createTestServices({})) {
  await renderApp(services);
  await openSettings();
  return services;
}
