/** A surface color, its shaded side, and the color of details such as veins and highlights. */
export interface Tone {
  base: string;
  shade: string;
  detail: string;
}

// Drawings use mid-range colors that are visible in both themes, so they need no theme context.
export const plantTones = {
  pine: { base: '#317352', shade: '#296447', detail: '#5A9B70' },
  forest: { base: '#46905D', shade: '#3A7F53', detail: '#7FB981' },
  grass: { base: '#6BAD64', shade: '#589C59', detail: '#ADD592' },
  lime: { base: '#9BC765', shade: '#82B558', detail: '#D6E8A4' },
  teal: { base: '#56917C', shade: '#467E6B', detail: '#9CC7AF' },
  sage: { base: '#82B398', shade: '#6CA186', detail: '#CFE5CF' },
  mint: { base: '#ADD0B3', shade: '#96C0A3', detail: '#E3F0DA' },
  burgundy: { base: '#93475C', shade: '#7B394E', detail: '#BC7484' },
  plum: { base: '#96528C', shade: '#7D4177', detail: '#DCC3DD' },
  red: { base: '#E2503F', shade: '#C73D35', detail: '#F58F77' },
  coral: { base: '#F08868', shade: '#DF6E55', detail: '#E9A5A2' },
  orange: { base: '#F5993A', shade: '#E67E2A', detail: '#FAC27C' },
  pink: { base: '#F2A3BE', shade: '#E381A6', detail: '#B53A72' },
  violet: { base: '#9670CF', shade: '#7B56B8', detail: '#C3A8EA' },
  yellow: { base: '#F4C84F', shade: '#E0A93A', detail: '#DBD267' },
  white: { base: '#FFFFFA', shade: '#EBEDD8', detail: '#9FB584' },
  bark: { base: '#96704C', shade: '#7A583B', detail: '#BC9870' },
} satisfies Record<string, Tone>;

export const potTones = {
  terracotta: { base: '#D47A4C', shade: '#B45E38', detail: '#E79A6C' },
  chalk: { base: '#DED5C6', shade: '#BAAB94', detail: '#EBE4D8' },
  straw: { base: '#D9B173', shade: '#AE8148', detail: '#EDD09A' },
  ocean: { base: '#3A7F9B', shade: '#2D6680', detail: '#8CC5CE' },
  sand: { base: '#C99A70', shade: '#8C6647', detail: '#DDB690' },
  concrete: { base: '#A5A39E', shade: '#878682', detail: '#C1BFB8' },
  mustard: { base: '#E6B043', shade: '#C8902E', detail: '#F3CD75' },
  copper: { base: '#C4824A', shade: '#965A31', detail: '#F0C08A' },
  porcelain: { base: '#DFE7EE', shade: '#3D62A8', detail: '#F4F7FA' },
  blush: { base: '#EBB09B', shade: '#70402F', detail: '#F5CDBC' },
  cherry: { base: '#CB5347', shade: '#A93F38', detail: '#F8E6D2' },
  slate: { base: '#566070', shade: '#434B59', detail: '#7C8797' },
} satisfies Record<string, Tone>;

export const woodTone: Tone = { base: '#BE8853', shade: '#94623A', detail: '#DDAF79' };

export const artColors = {
  soil: '#54392A',
  shadow: '#2A1408',
  highlight: '#FFFFFF',
};

export const logoColors = {
  window: '#FBCB63',
  sun: '#DD6330',
  sill: '#A9502A',
  sprout: '#265D43',
};

export const windowColors = {
  day: {
    sky: '#BFE0E4',
    outerGlow: '#D8EADB',
    innerGlow: '#F3F0C8',
    light: '#FAC54B',
    skyDetail: '#FFFDF6',
    farHills: '#BBD6B4',
    nearHills: '#D5E3B4',
    frame: '#FFFAF0',
    frameShade: '#DFC9A8',
  },
  evening: {
    sky: '#2B2E55',
    outerGlow: '#353762',
    innerGlow: '#454572',
    light: '#FBE3A1',
    skyDetail: '#F7E9C4',
    farHills: '#43395F',
    nearHills: '#2F2944',
    frame: '#86644A',
    frameShade: '#5C4231',
  },
};
