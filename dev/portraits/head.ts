import { curve, type Knot, knots, line, place, shape } from '../../scripts/assets/pen';
import { furry, glow, stroke, within } from './brush';
import type { Chance } from './chance';
import { drawEar } from './ears';
import { drawEye, drawMouth, drawNose, MIENS, type View } from './face';
import { COATS, type Expression, has, type Look, patchCoat, TAN_POINTS, WHITE_FUR } from './looks';
import { furStrokes, pattern, sunlight } from './pelt';

// Right halves, as x,y,depth from a point between the eyes.
const CROWN = '0,-148,10 60,-142,8 114,-114 146,-62 162,-4 170,46 148,102,14 106,144,40';
const SKULL = `${CROWN} 52,176,70 0,184,80`;
const MUZZLE = '0,8,80 24,20,84 46,52,100 72,84,112 86,120,116 76,152,124 46,168,138 0,166,150';
const CHIN = '0,120,90 78,130,80 62,176,104 32,198,124 0,202,130';
const DROPPED_JAW = '0,100,60 116,104,46 94,166,72 70,212,98 38,236,112 0,241,116';
const CHEEKS = '0,24,90 36,40,80 74,58,56 120,44,24 180,56 156,130,10 90,220,60 0,260,90';
const BEARD = '0,120,100 84,126,90 84,190,90 50,246,110 0,254,116';
const BLAZE = '0,-152,20 15,-130,30 20,-80,55 17,-20,72 32,34,90 0,60,120';
const BROW_DOT = '42,-52,62 56,-68,58 78,-62,52 76,-46,54 56,-42,60';
const EYE_PATCH = '26,-30,68 40,-110,40 70,-170 180,-130 185,20 130,62,20 70,46,56';
const SIDES = [-1, 1];

function viewOf(look: Look, yaw: number, snout: number): View {
  const width = { puppy: 1.02, thin: 0.92, stocky: 1.07, usual: 0.98 }[look.build ?? 'usual'];
  const project = ({ x, y, z = 0, sharp }: Knot): Knot => ({
    x: x * width * Math.cos(yaw) + z * snout * Math.sin(yaw),
    y: y > 0 ? y * snout : y,
    sharp,
  });
  const half = (text: string, side = 1): Knot[] =>
    knots(text).map((knot) => project({ ...knot, x: knot.x * side }));
  return {
    half,
    whole: (text) => [...half(text), ...half(text, -1).slice(1, -1).reverse()],
    point: (x, y, z) => project({ x, y, z }),
  };
}

function markings(look: Look, view: View, chance: Chance): string {
  const coat = COATS[look.coat];
  const patch = (edge: Knot[], colour: string, opacity = 1): string =>
    shape(furry(edge, chance, 8), colour, opacity);
  const brows = (colour: string, opacity: number): string =>
    SIDES.map((side) => shape(furry(view.half(BROW_DOT, side), chance, 3), colour, opacity)).join(
      '',
    );
  const snout = (colour: string, opacity: number): string =>
    patch(view.whole(BEARD), colour, opacity) +
    shape(furry(view.whole(MUZZLE), chance, 4), colour, opacity);
  const { x, y } = view.point(0, 122, 120);
  const layers = [
    patch(view.whole(CHEEKS), coat.pale, 0.5),
    glow([x, y, 125, 135], coat.pale, 0.9),
  ];
  if (has(look, 'eyePatch') || look.coat === 'spotted')
    layers.push(patch(view.half(EYE_PATCH), patchCoat(look).base));
  layers.push(brows(coat.pale, 0.45));
  if (has(look, 'points')) {
    layers.push(
      patch(
        view.whole('0,84,130 44,70,96 78,48,56 118,44,26 128,84,20 96,170,50 60,250,90 0,260,90'),
        TAN_POINTS,
      ),
      brows(TAN_POINTS, 1),
    );
  }
  if (has(look, 'mask'))
    layers.push(glow([x, y - 10, 150, 185], '#4A3530', 0.9), snout('#5A4744', 0.5));
  if (has(look, 'blaze')) layers.push(patch(view.whole(BLAZE), WHITE_FUR), snout(WHITE_FUR, 1));
  if (look.old)
    layers.push(
      glow([x, y + 15, 135, 140], '#ECE8E2', 0.9),
      snout('#ECE8E2', 0.45),
      patch(view.whole(CHEEKS), '#ECE8E2', 0.2),
      brows('#ECE8E2', 0.7),
    );
  return layers.join('');
}

/** The planes of the face: a lit brow and bridge, the furrow between them, and the muzzle's shadow. */
function modelling(look: Look, view: View, chance: Chance): string {
  const { light, shade, ink } = COATS[look.coat];
  const forehead = view.point(-38, -92, 40);
  const bridge = view.point(-6, 48, 120);
  return [
    glow([forehead.x, forehead.y, 90, 58], light, 0.36),
    glow([bridge.x, bridge.y, 30, 52], light, 0.5),
    shape(stroke(view.half('0,-112,36 0,-62,60 0,-8,70'), 11), shade, 0.14),
    shape(
      furry(view.half('36,20,70! 62,62,100 88,104,112 84,142,100 112,112,44 94,66,52'), chance, 5),
      shade,
      0.13,
    ),
    ...SIDES.flatMap((side) => [
      shape(stroke(view.half('36,30,84 58,64,104 80,96,112 86,128,114', side), 5), ink, 0.26),
      shape(stroke(view.half('112,-84,14 122,-36,20 134,8,14 122,50,22', side), 15), shade, 0.1),
    ]),
  ].join('');
}

/** A head about the point between its eyes, turned `yaw` radians from facing the viewer. */
export function drawHead(look: Look, expression: Expression, yaw: number, chance: Chance): string {
  const coat = COATS[look.coat];
  const mien = MIENS[expression];
  const panting = mien.tongue === 'panting';
  const puppy = look.build === 'puppy';
  const view = viewOf(look, yaw, puppy ? 0.78 : chance.between(0.92, 1.06));
  const eyeSize = puppy ? 1.2 : chance.between(0.96, 1.08);
  const earSize = chance.between(0.84, puppy ? 0.9 : 1);
  const nose = view.point(0, 98, 172);
  const fromNose = ({ x, y }: Knot): number => Math.atan2(y - nose.y * 0.6, x - nose.x * 0.7);

  const skull = view.whole(SKULL);
  const skullPath = furry(skull, chance, puppy ? 9 : 7);
  const silhouette = [
    skullPath,
    curve(view.whole(MUZZLE)),
    curve(view.whole(panting ? DROPPED_JAW : CHIN)),
  ];

  const patched = has(look, 'eyePatch') || has(look, 'saddle') || look.coat === 'spotted';
  const ears = SIDES.map((side) => {
    const kind = typeof look.ears === 'string' ? look.ears : look.ears[side < 0 ? 0 : 1];
    const { behind, front } = drawEar(kind, patched ? patchCoat(look) : coat, chance);
    const root = view.point(side * 110, -100, 0);
    const attach = (part: string): string =>
      place(
        { ...root, flip: side < 0, scale: earSize, turn: expression === 'asleep' ? side * 7 : 0 },
        place({ x: -112, y: 102 }, part),
      );
    return { behind: attach(behind), front: attach(front) };
  });

  return [
    ...ears.map(({ behind }) => behind),
    ...silhouette.map((path) => line(path, coat.ink, 4, 0.3)),
    ...silhouette.map((path) => shape(path, coat.base)),
    within(
      silhouette,
      pattern(skull, look, (at) => fromNose(at) + Math.PI / 2, chance),
      markings(look, view, chance),
      sunlight(
        furry(
          view.whole(`${CROWN} ${panting ? '70,226,94 0,262,116' : '60,196,100 0,220,130'}`),
          chance,
          7,
        ),
        coat,
        24,
      ),
      modelling(look, view, chance),
      furStrokes(skull, coat, fromNose, chance),
    ),
    ...SIDES.map((side) =>
      place(
        { ...view.point(side * 68, puppy ? 2 : -6, 56), scale: eyeSize * (1 - side * yaw * 0.16) },
        drawEye(mien, coat, side, -yaw * 9),
      ),
    ),
    drawMouth(mien, coat, view),
    place({ ...nose, scale: puppy ? 0.8 : 1 }, drawNose()),
    ...ears.map(({ front }) => front),
  ].join('');
}
