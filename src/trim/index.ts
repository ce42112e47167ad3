export { analyseImage } from './analyse';
export { decodeAnalysis, encodeAnalysis } from './codec';
export { findTrim } from './findTrim';
export { inkEdges } from './inkEdges';
export { hasInk } from './inkMap';
export {
  DEFAULT_SENSITIVITY,
  MAX_SENSITIVITY,
  TRIM_MODES,
  type Analysis,
  type PixelSource,
  type TrimFinding,
  type TrimSettings,
} from './types';
