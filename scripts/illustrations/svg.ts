import { times } from 'lodash';

export interface Point {
  x: number;
  y: number;
}

export const FULL_TURN = Math.PI * 2;

export function offsetPolar(origin: Point, angle: number, radius: number, verticalScale = 1): Point {
  return { x: origin.x + Math.cos(angle) * radius, y: origin.y + Math.sin(angle) * radius * verticalScale };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function toPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return times(count, drawItem).join('');
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillEllipse({ x, y }: Point, radiusX: number, radiusY: number, fill: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function fillCircle(center: Point, radius: number, fill: string, opacity = 1): string {
  return fillEllipse(center, radius, radius, fill, opacity);
}

export function fillRectangle(x: number, y: number, width: number, height: number, fill: string, opacity = 1): string {
  return fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, fill, opacity);
}

export function toEllipsePath({ x, y }: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0Z`;
}

export function drawStar({ x, y }: Point, radius: number, fill: string, opacity = 1): string {
  const path = 'M0-1Q.12-.12 1 0Q.12.12 0 1Q-.12.12-1 0Q-.12-.12 0-1Z';
  return `<g transform="translate(${x} ${y}) scale(${radius})">${fillPath(path, fill, opacity)}</g>`;
}

/** Fills a band along getPoint(0…1) whose half-width at each fraction is getHalfWidth(fraction). */
export function fillRibbon(
  getPoint: (fraction: number) => Point,
  getHalfWidth: (fraction: number) => number,
  fill: string,
  opacity = 1,
): string {
  const segmentCount = 40;
  const traceEdge = (side: number): Point[] =>
    times(segmentCount + 1, (index) => {
      const fraction = index / segmentCount;
      const normal = getAngle(getPoint(fraction), getPoint(fraction + 0.001)) + Math.PI / 2;
      return offsetPolar(getPoint(fraction), normal, side * getHalfWidth(fraction));
    });
  return fillPath(`${toPath([...traceEdge(1), ...traceEdge(-1).reverse()])}Z`, fill, opacity);
}

/** Fills a ribbon that narrows to a point at both ends. */
export function fillStreak(getPoint: (fraction: number) => Point, width: number, fill: string, opacity = 1): string {
  return fillRibbon(getPoint, (fraction) => (Math.sin(fraction * Math.PI) * width) / 2, fill, opacity);
}
