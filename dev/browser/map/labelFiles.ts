import type { Point } from '@kitna/core';

export interface Label extends Point {
  name: string;
  importance: number;
}

/** What the whole country shows, and which one-degree squares have a file with more. */
export interface Overview {
  labels: Label[];
  squares: string[];
}

export const LABELS_FOLDER = 'labels';
export const OVERVIEW = 'overview';
export const CITY_IMPORTANCE = 88;

export const squareOf = ({ lat, lng }: Point): string => `${Math.floor(lat)}_${Math.floor(lng)}`;
