/** SVG documents for AndroidSVG. They contain numbers and theme colours only, never a user's text. */

import { buildCurvePaths } from '@/helpers/altitude-curve';
import {
  buildLitPath,
  DISC_RADIUS,
  DISC_VIEW_BOX,
} from '@/helpers/disc-geometry';
import { colors } from '@/theme';

import type { WidgetSubject } from '../links';
import type { SunContent, WidgetDisc } from '../model';
import type { WidgetLayout, WidgetSize } from './layout';

/** Extends the shadow over the antialiased edge of the photograph. */
const SHADOW_SCALE = 1.01;
const MARKER_RADIUS = 5;
const GLOW_RADIUS = 16;

const buildSvg = (
  { width, height }: WidgetSize,
  content: string,
  viewBox = `0 0 ${width} ${height}`,
): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;

/** The unlit region is the lit region of the opposite phase, turned by 180°. */
export const buildShadowSvg = (disc: WidgetDisc): string => {
  const { litLayers, limbRotationDeg, earthshineOpacity } = disc;
  const paths = litLayers.map(({ opacity }, index) => {
    const { terminatorRatio } = litLayers[litLayers.length - 1 - index]!;
    return `<path d="${buildLitPath(-terminatorRatio)}" fill-opacity="${opacity.toFixed(3)}"/>`;
  });
  const transform = `rotate(${(limbRotationDeg + 180).toFixed(1)}) scale(${SHADOW_SCALE})`;
  return buildSvg(
    { width: 2 * DISC_RADIUS, height: 2 * DISC_RADIUS },
    `<g transform="${transform}" fill="${colors.background}" opacity="${1 - earthshineOpacity}">${paths.join('')}</g>`,
    DISC_VIEW_BOX,
  );
};

/** The document covers the whole widget, so the marker's glow can extend beyond the arc's box. */
export const buildArcSvg = (
  { arc, marker, isUp }: SunContent,
  layout: WidgetLayout,
  box: { top: number; height: number },
): string => {
  const { scale, padding, contentWidth: width } = layout;
  const { abovePath, belowPath, areaPath, horizonY } = buildCurvePaths(arc, {
    width,
    height: box.height,
  });
  const glowColor = isUp ? colors.sun : colors.twilight;
  const center = `cx="${(marker.x * width).toFixed(1)}" cy="${(marker.y * box.height).toFixed(1)}"`;
  const buildPath = (path: string, attributes: string): string =>
    path && `<path d="${path}" ${attributes}/>`;

  return buildSvg(
    layout,
    `<defs>
      <linearGradient id="area" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${colors.sun}" stop-opacity="0.32"/>
        <stop offset="1" stop-color="${colors.sun}" stop-opacity="0.04"/>
      </linearGradient>
      <radialGradient id="glow">
        <stop offset="0" stop-color="${glowColor}" stop-opacity="${isUp ? 0.8 : 0.45}"/>
        <stop offset="1" stop-color="${glowColor}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <g transform="translate(${padding} ${box.top.toFixed(1)})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${buildPath(areaPath, 'fill="url(#area)"')}
      ${buildPath(`M0 ${horizonY.toFixed(1)}H${width}`, `stroke="${colors.muted}"`)}
      ${buildPath(belowPath, `stroke="${colors.secondary}" stroke-opacity="0.7" stroke-width="${1.4 * scale}" stroke-dasharray="0.1 ${4.5 * scale}"`)}
      ${buildPath(abovePath, `stroke="${colors.sun}" stroke-width="${2.2 * scale}"`)}
      <circle ${center} r="${GLOW_RADIUS * scale}" fill="url(#glow)"/>
      <circle id="marker" ${center} r="${MARKER_RADIUS * scale}" fill="${isUp ? colors['sun-core'] : colors.twilight}"/>
    </g>`,
  );
};

const ICONS: Record<WidgetSubject, string> = {
  moon: `<path d="M11 3A9 9 0 1 0 21 13A7.2 7.2 0 0 1 11 3Z" fill="${colors.accent}"/>`,
  sun: `<circle cx="12" cy="12" r="4.6" fill="${colors.sun}"/><path d="M12 2V4M12 20V22M2 12H4M20 12H22M4.9 4.9L6.3 6.3M17.7 17.7L19.1 19.1M4.9 19.1L6.3 17.7M17.7 6.3L19.1 4.9" stroke="${colors.sun}" stroke-width="2" stroke-linecap="round"/>`,
};

export const buildBadgeSvg = (subject: WidgetSubject): string =>
  buildSvg(
    { width: 44, height: 44 },
    `<circle cx="22" cy="22" r="22" fill="${colors.primary}" fill-opacity="0.08"/><g transform="translate(10 10)">${ICONS[subject]}</g>`,
  );
