import { GridLayer, type Coords } from 'leaflet';
import { drawTile, TILE_SIZE } from './drawTile';

/** Invented streets, drawn in the page so that no tile server is needed. */
export class StreetLayer extends GridLayer {
  constructor(private readonly isDark: boolean) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false, updateWhenZooming: false });
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const density = Math.min(2, Math.ceil(window.devicePixelRatio));
    canvas.width = canvas.height = TILE_SIZE * density;
    const pen = canvas.getContext('2d');
    if (pen) {
      pen.scale(density, density);
      drawTile(pen, tile, this.isDark);
    }
    return canvas;
  }
}
