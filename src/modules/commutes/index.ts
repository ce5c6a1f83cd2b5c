export { COMMUTE_LIMIT_MESSAGE } from './commuteRules';
export {
  createDeleteCommuteWrite,
  createSkipWrite,
  createUndoSkipWrite,
  watchCommutes,
} from './commutes';
export * from './commuteText';
export * from './hooks';
export * from './useCommuteForm';
