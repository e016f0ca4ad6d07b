import L from 'leaflet';

import type { MapColours } from '@/design/tokens';

import { islands, lakes, type Shape } from './geography';

const TILE = 256;
const SHALLOWS_WIDTH = 12;
const GRID = { fromZoom: 12, fine: 32, bold: 128 };

function trace(shapes: Shape[], { x, y, z }: L.Coords): Path2D {
  const scale = 2 ** z;
  const corner = L.point(x * TILE, y * TILE);
  // Cut well outside the tile, so that the cut is not drawn as a shore.
  const reach = L.bounds(
    corner.subtract([SHALLOWS_WIDTH, SHALLOWS_WIDTH]).divideBy(scale),
    corner.add([TILE + SHALLOWS_WIDTH, TILE + SHALLOWS_WIDTH]).divideBy(scale),
  );
  const path = new Path2D();
  for (const { points, bounds } of shapes) {
    if (!bounds.intersects(reach)) continue;
    L.PolyUtil.clipPolygon(points, reach).forEach((point, index) => {
      path[index === 0 ? 'moveTo' : 'lineTo'](
        point.x * scale - corner.x,
        point.y * scale - corner.y,
      );
    });
    path.closePath();
  }
  return path;
}

function paint(pen: CanvasRenderingContext2D, tile: L.Coords, colours: MapColours): void {
  const stroke = (path: Path2D, colour: string, width: number): void => {
    pen.strokeStyle = colour;
    pen.lineWidth = width;
    pen.stroke(path);
  };
  const rule = (spacing: number, colour: string): void => {
    pen.fillStyle = colour;
    for (let at = 0; at < TILE; at += spacing) {
      pen.fillRect(at, 0, 1, TILE);
      pen.fillRect(0, at, TILE, 1);
    }
  };
  const land = trace(islands, tile);
  const water = trace(lakes, tile);
  const shoreWidth = tile.z < 8 ? 0.6 : 1;

  pen.lineJoin = 'round';
  stroke(land, colours.shallows, Math.min(tile.z, SHALLOWS_WIDTH));
  pen.fillStyle = colours.land;
  pen.fill(land);
  if (tile.z >= GRID.fromZoom) {
    pen.save();
    pen.clip(land);
    rule(GRID.fine, colours.grid);
    rule(GRID.bold, colours.gridBold);
    pen.restore();
  }
  stroke(land, colours.shore, shoreWidth);
  pen.fillStyle = colours.water;
  pen.fill(water);
  stroke(water, colours.shore, shoreWidth);
}

/** The islands, their lakes and, close up, a fine grid that makes panning visible. */
export class LandLayer extends L.GridLayer {
  private readonly colours: MapColours;

  constructor(colours: MapColours, options: L.GridLayerOptions) {
    super(options);
    this.colours = colours;
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const sharpness = L.Browser.retina ? 2 : 1;
    canvas.width = canvas.height = TILE * sharpness;
    const pen = canvas.getContext('2d');
    if (pen) {
      pen.scale(sharpness, sharpness);
      paint(pen, tile, this.colours);
    }
    return canvas;
  }
}
