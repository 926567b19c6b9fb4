import { times } from 'lodash';

/** Red, green and blue, each from 0 to 1. */
export type Color = readonly [number, number, number];
export type Shades = readonly [dark: string, medium: string, bright: string];

/** Colors of the magic: motifs, effects and the light that they cast. */
export const HUES = {
  fire: ['#8C1405', '#FF6A12', '#FFD75E'],
  gold: ['#6B3A08', '#E5A52C', '#FFEDA8'],
  holy: ['#7A5A2A', '#F2D384', '#FFFAE0'],
  blood: ['#4D0515', '#E0243A', '#FF9C85'],
  rose: ['#691048', '#F5569B', '#FFCCD9'],
  fey: ['#501580', '#DB55F0', '#FFC9F5'],
  arcane: ['#2E1785', '#9165FF', '#DCCBFF'],
  azure: ['#0D2B87', '#3391FF', '#B5E6FF'],
  ice: ['#16487D', '#68C8F2', '#E3FAFF'],
  aqua: ['#054F5E', '#1FD1C4', '#BFFFEE'],
  jade: ['#07502F', '#35D67F', '#CCFFD1'],
  leaf: ['#1B4A12', '#72BD35', '#E6F79C'],
  acid: ['#335405', '#A4DE12', '#F4FF8A'],
  silver: ['#2C3752', '#9BAECF', '#F0F5FF'],
  stone: ['#33271F', '#9E8468', '#E8D7B8'],
  copper: ['#4F1E0C', '#CF7438', '#FFD3A1'],
} as const satisfies Record<string, Shades>;

/** Colors of the surroundings: zenith, middle sky and horizon haze. */
const AMBIENCES = {
  navy: ['#050A20', '#142A5C', '#3F6BA8'],
  teal: ['#03141A', '#0C3D48', '#32868A'],
  violet: ['#0C0724', '#2C1C63', '#6D55B0'],
  plum: ['#16061C', '#47164D', '#9C447F'],
  wine: ['#17040A', '#511220', '#AB3C35'],
  moss: ['#04130D', '#153C2A', '#52855A'],
  slate: ['#090C13', '#252F40', '#66788F'],
  umber: ['#120A07', '#3F2616', '#96673B'],
  dusk: ['#120E33', '#552A5C', '#E07F52'],
  dawn: ['#0A2038', '#2C5E73', '#E0AE7A'],
  day: ['#0C2C5E', '#2869A3', '#95C7D6'],
} as const satisfies Record<string, Shades>;

export const SPECTRUM = ['#FF3B3B', '#FF9226', '#FFE640', '#3FE06A', '#35A7FF', '#5B57FF', '#C94DFF'];
const RAMP_LENGTH = 256;

export type HueName = keyof typeof HUES;
export type AmbienceName = keyof typeof AMBIENCES;
export type PaletteName = `${HueName}/${AmbienceName}`;

export function parsePalette(name: PaletteName): { hue: Shades; ambience: Shades } {
  const [hueName, ambienceName] = name.split('/') as [HueName, AmbienceName];
  return { hue: HUES[hueName], ambience: AMBIENCES[ambienceName] };
}

export function parseColor(hex: string): Color {
  const parseChannel = (offset: number): number => parseInt(hex.slice(offset, offset + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatColor(color: readonly number[]): string {
  const channels = color.map((channel) =>
    Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('').toUpperCase()}`;
}

/** Returns the color at fraction (0 to 1) of a gradient with evenly spaced stops. */
export function sampleGradient(stops: readonly string[], fraction: number): string {
  const position = fraction * (stops.length - 1);
  const index = Math.min(Math.floor(position), stops.length - 2);
  const [from, to] = [parseColor(stops[index]), parseColor(stops[index + 1])];
  return formatColor(from.map((value, channel) => value + (to[channel] - value) * (position - index)));
}

/** Creates a lookup table of RAMP_LENGTH colors along the gradient. */
export function createRamp(stops: readonly string[]): Color[] {
  return times(RAMP_LENGTH, (index) => parseColor(sampleGradient(stops, index / (RAMP_LENGTH - 1))));
}

export function sampleRamp(ramp: Color[], fraction: number): Color {
  return ramp[Math.max(0, Math.min(RAMP_LENGTH - 1, Math.floor(fraction * RAMP_LENGTH)))];
}
