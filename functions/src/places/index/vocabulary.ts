import { addToMultimap } from '../multimap';
import type { WordClass } from '../text/wordClasses';
import type { IndexFiles } from './indexFiles';
import type { IntegerFile } from './pagedFiles';
import type { ListTable, Range, StringTable } from './tables';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** The words that have one sound. */
interface Homophones {
  sound: string;
  wordIds: number[];
}

function listIds({ start, end }: Range): number[] {
  const ids: number[] = [];
  for (let id = start; id < end; id++) ids.push(id);
  return ids;
}

/** The words of all place names, by spelling, by sound and by outline. */
export class Vocabulary {
  private readonly words: StringTable;
  private readonly sounds: StringTable;
  private readonly outlines: StringTable;
  private readonly wordClasses: IntegerFile;
  private readonly wordsBySound: ListTable;
  private readonly soundsByOutline: ListTable;
  private readonly synonyms = new Map<string, string[]>();

  constructor(files: IndexFiles) {
    this.words = files.openStrings('words');
    this.sounds = files.openStrings('sounds');
    this.outlines = files.openStrings('outlines');
    this.wordClasses = files.openColumn('wordClasses');
    this.wordsBySound = files.openLists('wordsBySound');
    this.soundsByOutline = files.openLists('soundsByOutline');
    for (const group of files.metadata.synonyms) {
      for (const word of group) group.forEach(other => addToMultimap(this.synonyms, word, other));
    }
  }

  getWord(id: number): string {
    return this.words.getString(id);
  }

  getClass(id: number): WordClass {
    return this.wordClasses.getValue(id);
  }

  getSynonyms(word: string): string[] {
    return this.synonyms.get(word) ?? [];
  }

  findId(word: string): number | undefined {
    return this.words.findId(word);
  }

  findPrefixRange(prefix: string): Range {
    return this.words.findPrefixRange(prefix);
  }

  findBySound(sound: string): number[] {
    const soundId = this.sounds.findId(sound);
    return soundId === undefined ? [] : this.wordsBySound.getList(soundId);
  }

  findByOutline(outline: string): Homophones[] {
    const outlineId = this.outlines.findId(outline);
    return outlineId === undefined ? [] : this.getHomophones(outlineId);
  }

  findByOutlinePrefix(prefix: string): Homophones[] {
    return listIds(this.outlines.findPrefixRange(prefix)).flatMap(id => this.getHomophones(id));
  }

  /** The words that one insertion, deletion, substitution or transposition makes of `word`. */
  findByOneEdit(word: string): number[] {
    const ids: number[] = [];
    let range = this.words.allIds;
    for (let index = 0; index <= word.length && range.start < range.end; index++) {
      const head = word.slice(0, index);
      const tail = word.slice(index);
      range = this.words.findPrefixRange(head, range);
      const editedTails = [tail.slice(1), tail.charAt(1) + tail.charAt(0) + tail.slice(2)];
      for (const letter of LETTERS) editedTails.push(letter + tail, letter + tail.slice(1));
      for (const editedTail of editedTails) {
        const id = this.words.findId(head + editedTail, range);
        if (id !== undefined) ids.push(id);
      }
    }
    return ids;
  }

  private getHomophones(outlineId: number): Homophones[] {
    return this.soundsByOutline.getList(outlineId).map(soundId => ({
      sound: this.sounds.getString(soundId),
      wordIds: this.wordsBySound.getList(soundId),
    }));
  }
}
