import type { Coords } from 'leaflet';
import { mapColors, STREET_ZOOM } from '../../../src/infrastructure/device/map/mapLook';
import { districtsAround, type District, type Districts } from './districts';

export const TILE_SIZE = 256;

const DISTRICT_SPACING = 128;
const STREETS_FROM_ZOOM = 11;
const PARK_SHARE = 0.28;
const PARK_CORNERS = 7;

type Pen = CanvasRenderingContext2D;

const stroke = (pen: Pen, color: string, width: number): void => {
  pen.strokeStyle = color;
  pen.lineWidth = width;
  pen.stroke();
};

const traceBorders = (pen: Pen, { voronoi }: Districts): void => {
  pen.beginPath();
  voronoi.render(pen);
};

const traceGrid = (pen: Pen, { x, y, chance }: District, spacing: number): void => {
  const reach = spacing * 1.2;
  const block = spacing * (0.1 + 0.05 * chance(2));
  pen.translate(x, y);
  pen.rotate(Math.PI * chance(3));
  pen.beginPath();
  for (let offset = -reach; offset < reach; offset += block) {
    pen.moveTo(offset, -reach);
    pen.lineTo(offset, reach);
    pen.moveTo(-reach, offset * 1.6);
    pen.lineTo(reach, offset * 1.6);
  }
};

const tracePark = (pen: Pen, { x, y, chance }: District, spacing: number): void => {
  pen.beginPath();
  for (let corner = 0; corner < PARK_CORNERS; corner++) {
    const angle = (2 * Math.PI * (corner + chance(4))) / PARK_CORNERS;
    const radius = spacing * (0.17 + 0.13 * chance(10 + corner));
    pen.lineTo(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  }
  pen.closePath();
};

const drawStreets = (
  pen: Pen,
  { districts, voronoi }: Districts,
  spacing: number,
  color: string,
): void =>
  districts.forEach((district, index) => {
    const offCentre = Math.max(
      Math.abs(district.x - TILE_SIZE / 2),
      Math.abs(district.y - TILE_SIZE / 2),
    );
    if (offCentre > TILE_SIZE / 2 + spacing) return;
    pen.save();
    pen.beginPath();
    voronoi.renderCell(index, pen);
    pen.clip();
    traceGrid(pen, district, spacing);
    stroke(pen, color, 1 + spacing / 200);
    pen.restore();
  });

/** Closer than street level the same roads grow. Further out, each zoom has its own. */
const growthAt = (zoom: number): number => 2 ** Math.max(0, zoom - STREET_ZOOM);

export const drawTile = (pen: Pen, tile: Coords, isDark: boolean): void => {
  const colors = { ...mapColors(isDark), street: isDark ? '#252C30' : '#F8FAF7' };
  const corner = { x: tile.x * TILE_SIZE, y: tile.y * TILE_SIZE };
  const growth = growthAt(tile.z);
  const spacing = DISTRICT_SPACING * growth;
  const area = districtsAround(corner, TILE_SIZE, spacing);
  const inTown = tile.z >= STREETS_FROM_ZOOM;
  const roadWidth = (inTown ? 4.5 : 2) + growth;

  if (inTown) {
    drawStreets(pen, area, spacing, colors.street);
  } else {
    traceBorders(pen, districtsAround(corner, TILE_SIZE, spacing / 4));
    stroke(pen, colors.street, 1.25);
  }

  pen.lineCap = pen.lineJoin = 'round';
  pen.fillStyle = colors.park;
  for (const district of area.districts.filter(({ chance }) => chance(5) < PARK_SHARE)) {
    tracePark(pen, district, spacing);
    pen.fill();
    stroke(pen, colors.park, 6);
  }

  traceBorders(pen, area);
  stroke(pen, colors.roadEdge, roadWidth + 2);
  stroke(pen, colors.road, roadWidth);
};
