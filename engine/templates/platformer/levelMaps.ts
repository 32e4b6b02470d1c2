import type { Sky } from '../shared/skies';
import { DAY_SKY, NIGHT_SKY, SUNSET_SKY } from '../shared/skies';

/** Each character is a cell of 1 m. `#` is ground, and `addPlatformerPrefabs` lists the others. */
export interface LevelMap {
  sky: Sky;
  rows: string[];
}

export const LEVEL_WIDTH = 70;

export const MENU_MAP: LevelMap = {
  sky: DAY_SKY,
  rows: [
    '                ooo     ',
    '                ###     ',
    '                        ',
    ' t  uC H f      f s  t  ',
    '##########   ###########',
  ],
};

export const LEVEL_MAPS: LevelMap[] = [
  {
    sky: DAY_SKY,
    rows: [
      '                                               ooo                    ',
      '                                               ###                    ',
      '          ooo                 ooo                                     ',
      '         #####      oo                                   oo           ',
      '                           f t  s  u                             f  F ',
      ' t H u C    f  s u      #############    K f J    s u        u #######',
      '####################  ###############  ##################  ###########',
    ],
  },
  {
    sky: SUNSET_SKY,
    rows: [
      '                              ooo                                     ',
      '                      oo      ###                oo                   ',
      '         ooo                          oo         =                    ',
      '                      =    b                            ooo           ',
      '                 f t                      K u                    t  F ',
      ' u H f    ^   ########   f J  u  s       ########     f  ^^   ########',
      '######################   #############   ########   ##################',
    ],
  },
  {
    sky: NIGHT_SKY,
    rows: [
      '                             oo                     ooo               ',
      '                   oo                               ###               ',
      '          oo           u s f      t K    ooo                oo        ',
      '             t  f     #######   #######        b                    F ',
      '            #######   #######   #######   f                     u ####',
      ' t H f C    #######   #######   #######   ####  ^ J  s f       #######',
      '##########  #######   #######   #######   ##################  ########',
    ],
  },
];
