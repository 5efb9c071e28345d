import {Moon, Sun} from 'lucide';

import {watch as watchStrings} from 'i18n/en/watch';

import {createIconButton, getElement} from './dom';
import {readSetting, writeSetting} from './storage';

/** Applies the stored theme, and draws the button that switches it. */
export function renderTheme(): void {
  const isSunlight = readSetting('theme') === 'sunlight';
  document.documentElement.classList.toggle('theme-sunlight', isSunlight);
  const button = createIconButton(
    isSunlight ? Moon : Sun,
    isSunlight ? watchStrings.useDark : watchStrings.useSunlight,
    () => {
      writeSetting('theme', isSunlight ? 'dark' : 'sunlight');
      renderTheme();
      getElement('theme').querySelector('button')?.focus();
    },
  );
  getElement('theme').replaceChildren(button);
}
