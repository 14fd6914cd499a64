import { getPolarPoint, type Point } from './geometry';

/** Frames use the 360-unit width of the cover illustrations, at 16:9. */
export const FRAME = { width: 360, height: 202.5 };

export interface Transform extends Partial<Point> {
  /** Degrees, clockwise. */
  rotation?: number;
  scale?: number;
  scaleX?: number;
  opacity?: number;
}

const MIN_VISIBLE_VALUE = 0.005;

export function createDocument(elements: string[]): string {
  const size = `width="1280" height="720" viewBox="0 0 ${FRAME.width} ${FRAME.height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`;
}

export function drawGroup(transform: Transform, children: string[]): string {
  const { x = 0, y = 0, rotation = 0, scale = 1, scaleX = 1, opacity = 1 } = transform;
  if (opacity < MIN_VISIBLE_VALUE || scale < MIN_VISIBLE_VALUE) {
    return '';
  }
  const operations = `translate(${x} ${y}) rotate(${rotation}) scale(${scale * scaleX} ${scale})`;
  return `<g transform="${operations}" opacity="${opacity}">${children.join('')}</g>`;
}

/** Clips `children` to `pathData`. `id` must be unique within the frame. */
export function drawClippedGroup(id: string, pathData: string, children: string[]): string {
  const clipPath = `<clipPath id="${id}"><path d="${pathData}"/></clipPath>`;
  return `${clipPath}<g clip-path="url(#${id})">${children.join('')}</g>`;
}

export function drawCircle({ x, y }: Point, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

export function strokePath(
  pathData: string,
  color: string,
  width: number,
  dashArray = 'none',
): string {
  const style = `stroke-linecap="round" stroke-linejoin="round" stroke-dasharray="${dashArray}"`;
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" ${style}/>`;
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** Angles are in degrees, clockwise from the top. Two segments allow a full circle. */
export function createArcPath(
  center: Point,
  radius: number,
  fromAngle: number,
  toAngle: number,
): string {
  const start = getPolarPoint(center, radius, fromAngle);
  const segments = [(fromAngle + toAngle) / 2, toAngle].map(angle => {
    const { x, y } = getPolarPoint(center, radius, angle);
    return `A${radius} ${radius} 0 0 ${toAngle > fromAngle ? 1 : 0} ${x} ${y}`;
  });
  return `M${start.x} ${start.y}${segments.join('')}`;
}
