import { drawAstral, drawClouds } from '@/scripts/illustrations/settings/skies';
import {
  drawCavern,
  drawCrypt,
  drawDungeon,
  drawHall,
  drawLibrary,
  drawTemple,
} from '@/scripts/illustrations/settings/interiors';
import {
  drawBattlefield,
  drawCastle,
  drawCity,
  drawGraveyard,
  drawHenge,
  drawRuins,
} from '@/scripts/illustrations/settings/landmarks';
import {
  drawDesert,
  drawForest,
  drawGrove,
  drawLake,
  drawMeadow,
  drawMountains,
  drawSea,
  drawSeabed,
  drawSwamp,
  drawVolcano,
} from '@/scripts/illustrations/settings/wilderness';

export const SETTINGS = {
  astral: drawAstral,
  battlefield: drawBattlefield,
  castle: drawCastle,
  cavern: drawCavern,
  city: drawCity,
  clouds: drawClouds,
  crypt: drawCrypt,
  desert: drawDesert,
  dungeon: drawDungeon,
  forest: drawForest,
  graveyard: drawGraveyard,
  grove: drawGrove,
  hall: drawHall,
  henge: drawHenge,
  lake: drawLake,
  library: drawLibrary,
  meadow: drawMeadow,
  mountains: drawMountains,
  ruins: drawRuins,
  sea: drawSea,
  seabed: drawSeabed,
  swamp: drawSwamp,
  temple: drawTemple,
  volcano: drawVolcano,
};

export type SettingName = keyof typeof SETTINGS;
