import { isInCircle, KM_PER_DEGREE, type Circle } from '../geometry';
import type { Place } from '../place';
import { LABEL_END, type IndexFiles, type PlaceRecord } from './indexFiles';
import type { IntegerFile } from './pagedFiles';
import { findLowerBound, type ListTable } from './tables';

/** The fields of a place that ranking needs. */
export type PlaceSummary = Pick<Place, 'id' | 'lat' | 'lng' | 'kind' | 'importance'>;

/** Looks places up by word or by kind, inside a circle. */
export class PlaceTable {
  readonly kinds: string[];
  private readonly latsE6: IntegerFile;
  private readonly lngsE6: IntegerFile;
  private readonly kindIds: IntegerFile;
  private readonly importances: IntegerFile;
  private readonly labels: ListTable;
  private readonly placesByKind: ListTable;
  private readonly wellKnownPlacesByKind: ListTable;
  private readonly notablePlacesByWord: ListTable;
  private readonly minorPlacesByWord: ListTable;
  private readonly readRecord: (id: number) => PlaceRecord;

  constructor(files: IndexFiles) {
    this.kinds = files.metadata.kinds;
    this.latsE6 = files.openColumn('latsE6');
    this.lngsE6 = files.openColumn('lngsE6');
    this.kindIds = files.openColumn('kindIds');
    this.importances = files.openColumn('importances');
    this.labels = files.openLists('labels');
    this.placesByKind = files.openLists('placesByKind');
    this.wellKnownPlacesByKind = files.openLists('wellKnownPlacesByKind');
    this.notablePlacesByWord = files.openLists('notablePlacesByWord');
    this.minorPlacesByWord = files.openLists('minorPlacesByWord');
    this.readRecord = files.openRecords();
  }

  readPlace({ id, lat, lng, kind, importance }: PlaceSummary): Place {
    const [name, state, pincode, approx] = this.readRecord(id);
    return { id, lat, lng, kind, importance, name, state, pincode, approx };
  }

  /** The name and each alias, as word ids. */
  getLabels({ id }: PlaceSummary): number[][] {
    const { start, end } = this.labels.getRange(id);
    const labels: number[][] = [];
    let label: number[] = [];
    for (let index = start; index < end; index++) {
      const wordId = this.labels.values.getValue(index);
      if (wordId !== LABEL_END) {
        label.push(wordId);
        continue;
      }
      labels.push(label);
      label = [];
    }
    return labels;
  }

  hasLabels({ id }: PlaceSummary): boolean {
    return this.labels.getLength(id) > 0;
  }

  countWithWord(wordId: number): number {
    return this.notablePlacesByWord.getLength(wordId) + this.minorPlacesByWord.getLength(wordId);
  }

  findNotableWithWord(wordId: number, circle: Circle): PlaceSummary[] {
    return this.findInCircle(this.notablePlacesByWord, wordId, circle);
  }

  findMinorWithWord(wordId: number, circle: Circle): PlaceSummary[] {
    return this.findInCircle(this.minorPlacesByWord, wordId, circle);
  }

  findOfKind(kind: string, circle: Circle): PlaceSummary[] {
    const kindId = this.kinds.indexOf(kind);
    return kindId < 0 ? [] : this.findInCircle(this.placesByKind, kindId, circle);
  }

  findWellKnownOfKind(kind: string, circle: Circle): PlaceSummary[] {
    const kindId = this.kinds.indexOf(kind);
    return kindId < 0 ? [] : this.findInCircle(this.wellKnownPlacesByKind, kindId, circle);
  }

  /** Place ids ascend with latitude, so only the circle's band of a list is read. */
  private findInCircle(table: ListTable, listId: number, circle: Circle): PlaceSummary[] {
    const { lat, lng } = circle.center;
    const latRadius = circle.radiusKm / KM_PER_DEGREE;
    const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
    const getLat = (index: number): number =>
      this.latsE6.getValue(table.values.getValue(index)) / 1e6;
    const range = table.getRange(listId);
    const places: PlaceSummary[] = [];
    const start = findLowerBound(range, index => getLat(index) < lat - latRadius);
    for (let index = start; index < range.end && getLat(index) <= lat + latRadius; index++) {
      const id = table.values.getValue(index);
      if (Math.abs(this.lngsE6.getValue(id) / 1e6 - lng) > lngRadius) continue;
      const place = this.getSummary(id);
      if (isInCircle(place, circle)) places.push(place);
    }
    return places;
  }

  private getSummary(id: number): PlaceSummary {
    return {
      id,
      lat: this.latsE6.getValue(id) / 1e6,
      lng: this.lngsE6.getValue(id) / 1e6,
      kind: this.kinds[this.kindIds.getValue(id)] ?? '',
      importance: this.importances.getValue(id),
    };
  }
}
