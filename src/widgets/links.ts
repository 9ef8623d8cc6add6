/** Each link names the route of a tab. The iOS extension has the same two in MoonvaneWidgets.swift. */
export const WIDGET_LINKS = {
  moon: 'moonvane://moon',
  sun: 'moonvane://sun',
} as const;

export type WidgetSubject = keyof typeof WIDGET_LINKS;

export const isWidgetLink = (url: string): boolean =>
  Object.values<string>(WIDGET_LINKS).includes(url);
