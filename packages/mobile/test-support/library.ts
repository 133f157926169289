import { pressControl } from './render-app';

export async function openMyScales() {
  await pressControl('tab', 'Library');
  await pressControl('radio', 'My Scales');
}

export async function openUserScale(scaleName) {
  await openMyScales();
  await pressControl('button', new RegExp(`^${scaleName}, \\d+ notes`));
}

/** Chooses an item of the Library's + menu. */
export async function chooseAddAction(itemName) {
  await pressControl('tab', 'Library');
  await pressControl('button', 'Add a scale');
  await pressControl('button', itemName);
}

/** Chooses an item of Scale detail's menu. */
export async function chooseScaleAction(itemName) {
  await pressControl('button', 'More actions');
  await pressControl('button', itemName);
}
