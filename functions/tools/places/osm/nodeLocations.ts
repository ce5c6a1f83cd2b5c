import type { Point } from '@kitna/core';
import { findLowerBound } from '../../../src/places/index/tables';

/**
 * The points of a fixed set of nodes, at 16 bytes a node. A `Map` would take several times that,
 * and holds at most 2^24 entries.
 */
export class NodeLocations {
  private readonly ids: Float64Array;
  /** NaN until set. Single precision resolves under a metre in India. */
  private readonly latitudes: Float32Array;
  private readonly longitudes: Float32Array;

  constructor(nodeIds: number[]) {
    this.ids = new Float64Array(nodeIds).sort();
    this.latitudes = new Float32Array(nodeIds.length).fill(NaN);
    this.longitudes = new Float32Array(nodeIds.length).fill(NaN);
  }

  /** Ignores a node that was not given to the constructor. */
  setPoint(nodeId: number, { lat, lng }: Point): void {
    const index = this.findIndex(nodeId);
    if (index === -1) return;
    this.latitudes[index] = lat;
    this.longitudes[index] = lng;
  }

  /** Omits the nodes that are missing from the extract. */
  getPoints(nodeIds: number[]): Point[] {
    return nodeIds
      .map(nodeId => this.findIndex(nodeId))
      .map(index => ({ lat: this.latitudes[index] ?? NaN, lng: this.longitudes[index] ?? NaN }))
      .filter(({ lat }) => !Number.isNaN(lat));
  }

  private findIndex(nodeId: number): number {
    const range = { start: 0, end: this.ids.length };
    const index = findLowerBound(range, other => (this.ids[other] ?? Infinity) < nodeId);
    return this.ids[index] === nodeId ? index : -1;
  }
}
