import { Delaunay, type Voronoi } from 'd3-delaunay';

/** Seeds this many squares outside a tile can still shape the cells inside it. */
const REACH = 2;

export interface District {
  x: number;
  y: number;
  /** A number in [0, 1) that is always the same for this district and question. */
  chance: (question: number) => number;
}

export interface Districts {
  districts: District[];
  voronoi: Voronoi<unknown>;
}

const scramble = (hash: number, value: number): number => {
  const mixed = Math.imul(hash ^ value, 0x85ebca6b);
  const spread = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return spread ^ (spread >>> 16);
};

const squaresAcross = (start: number, size: number, spacing: number): number[] => {
  const first = Math.floor(start / spacing) - REACH;
  const last = Math.floor((start + size) / spacing) + REACH;
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
};

/**
 * The districts on and around a tile, in the tile's own pixels. The world has one in each square of
 * a lattice, placed by a hash of the square, so neighbouring tiles agree on the roads between them.
 */
export const districtsAround = (
  corner: { x: number; y: number },
  size: number,
  spacing: number,
): Districts => {
  const districts = squaresAcross(corner.x, size, spacing).flatMap(column =>
    squaresAcross(corner.y, size, spacing).map(row => {
      const chance = (question: number): number =>
        ([column, row, question].reduce(scramble, 1) >>> 0) / 2 ** 32;
      return {
        x: (column + 0.1 + 0.8 * chance(0)) * spacing - corner.x,
        y: (row + 0.1 + 0.8 * chance(1)) * spacing - corner.y,
        chance,
      };
    }),
  );
  const delaunay = Delaunay.from(
    districts,
    ({ x }) => x,
    ({ y }) => y,
  );
  return {
    districts,
    voronoi: delaunay.voronoi([-spacing, -spacing, size + spacing, size + spacing]),
  };
};
