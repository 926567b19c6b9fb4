import { drawStar } from '@/scripts/illustrations/svg';

/** The brand's feather, upright in a 512 box. The gaps in the outline are the shaft and the notches of the vane. */
const FEATHER_PATH =
  'M286 0C226 48 184 112 178 190L214 226L178 214C180 270 204 326 245 366C238 260 250 140 278 52' +
  'C262 150 256 262 263 362C296 338 318 304 328 266L294 278L334 238C339 210 340 184 337 158L304 180L333 130' +
  'C325 80 308 36 286 0Z';
const NIB_PATH =
  'M239 378H269L271 396H237ZM236 404H272C272 422 277 434 284 446C272 464 262 488 256 512V456' +
  'A7 7 0 1 0 252 456V512C246 488 236 464 224 446C231 434 236 422 236 404Z';

export const QUILL_PATH = FEATHER_PATH + NIB_PATH;

/** Draws the quill and its spark, centered on the origin and within a radius of 330. */
export function drawBrandMark(quillFill: string, sparkFill: string): string {
  return (
    `<path d="${QUILL_PATH}" fill="${quillFill}" transform="translate(46 -54) rotate(40) translate(-256 -256)"/>` +
    drawStar({ x: -148, y: 172 }, 66, sparkFill) +
    drawStar({ x: -178, y: 60 }, 24, sparkFill) +
    drawStar({ x: -40, y: 196 }, 18, sparkFill)
  );
}
