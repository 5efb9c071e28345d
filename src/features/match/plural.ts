import {interpolate} from 'i18n/interpolate';

/** `translate` would add i18n-js and every screen's strings to the watch page. */
export function formatPlural(
  forms: {one: string; other: string},
  count: number,
  values: Record<string, string | number> = {},
): string {
  return interpolate(count === 1 ? forms.one : forms.other, {count, ...values});
}
