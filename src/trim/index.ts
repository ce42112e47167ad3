export { analyseImage } from './analyse';
export { decodeAnalysis, encodeAnalysis } from './codec';
export { findTrim } from './findTrim';
export { inkEdges } from './inkEdges';
export { hasInk, type InkMap } from './inkMap';
export {
  DEFAULT_SENSITIVITY,
  MAX_SENSITIVITY,
  TRIM_MODES,
  type Analysis,
  type PixelSource,
  type TrimFinding,
  type TrimMode,
  type TrimSettings,
} from './types';
