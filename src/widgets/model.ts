/**
 * What the widget layouts draw. The Swift types are generated from this file, so it
 * has no imports, no inline object types and no unions except with null. Run `npm run generate-widget-types` after a change.
 */

/** A label with its value, such as "Moonset", "4:05", "AM +1". */
export interface WidgetValue {
  label: string;
  text: string;
  /** Drawn smaller after text. It can be empty. */
  suffix: string;
}

export interface WidgetNotice {
  accessibilityLabel: string;
  title: string;
  message: string;
  /** For the inline family. */
  inlineText: string;
  /** For the circular family. */
  shortText: string;
}

export interface WidgetCaption {
  locationLabel: string;
  shortLocationLabel: string;
  /** Present when the snapshot is older than 24 hours. */
  ageText?: string;
  shortAgeText?: string;
}

export interface DiscLayer {
  terminatorRatio: number;
  opacity: number;
}

export interface WidgetDisc {
  /** The terminator's semi-minor axis in radii: -1 at new moon, 1 at full moon. */
  terminatorRatio: number;
  /** Clockwise rotation of a lit region whose bright limb is at the top. */
  limbRotationDeg: number;
  /** Clockwise rotation of the photograph. */
  photographRotationDeg: number;
  /** Lit regions whose stacked opacity forms the soft terminator. */
  litLayers: DiscLayer[];
  earthshineOpacity: number;
}

export interface MoonContent {
  accessibilityLabel: string;
  phaseName: string;
  illuminationText: string;
  litText: string;
  /** Illumination and location. */
  subtitle: string;
  positionText: string;
  altitudeText: string;
  azimuthText: string;
  inlineText: string;
  /** An SF Symbol name. */
  symbolName: string;
  disc: WidgetDisc;
  /** Altitude and azimuth. */
  positionValues: WidgetValue[];
  /** Moonrise and moonset with full labels. */
  passValues: WidgetValue[];
  /** Moonrise and moonset labelled with arrows. */
  arrowValues: WidgetValue[];
  /** Moonrise and moonset with short labels. */
  shortValues: WidgetValue[];
}

/** Both axes run from 0 to 1: x over the day, and y downwards. */
export interface ArcPoint {
  x: number;
  y: number;
}

export interface ArcDay {
  startMs: number;
  endMs: number;
}

export interface WidgetArc {
  day: ArcDay;
  points: ArcPoint[];
  horizonY: number;
}

export interface SunContent {
  accessibilityLabel: string;
  nextEventAccessibilityLabel: string;
  lightAccessibilityLabel: string;
  dayLengthAccessibilityLabel: string;
  isUp: boolean;
  isPolar: boolean;
  /** The next sunrise or sunset, or the polar state. */
  headline: WidgetValue;
  /** The headline as one line: its label is empty. */
  title: WidgetValue;
  /** Day length and location. */
  subtitle: string;
  nextEvent: WidgetValue;
  inlineText: string;
  /** An SF Symbol name for nextEvent. */
  symbolName: string;
  dayLengthText: string;
  arc: WidgetArc;
  marker: ArcPoint;
  /** First light, sunrise, sunset and last light; the next event replaces the middle two in polar day and night. */
  dayValues: WidgetValue[];
  /** Sunrise and sunset labelled with arrows, or the next event in polar day and night. */
  arrowValues: WidgetValue[];
  /** First light and last light. */
  lightValues: WidgetValue[];
}

export interface WidgetContent {
  caption: WidgetCaption;
  moon: MoonContent;
  sun: SunContent;
}

/** Exactly one of content and notice is present. */
export interface WidgetEntry {
  timeMs: number;
  content?: WidgetContent;
  notice?: WidgetNotice;
}

export interface WidgetTimeline {
  entries: WidgetEntry[];
}

export interface WidgetFix {
  latitude: number;
  longitude: number;
  /** ISO 8601. */
  timestamp: string;
}

/** The state of the device at the time of a refresh. */
export interface WidgetDevice {
  timezone: string;
  fix?: WidgetFix | null;
}
