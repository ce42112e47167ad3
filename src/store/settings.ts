import * as v from 'valibot';
import { PAPER_IDS } from '@/tiling/paper';
import { marginSchema, overlapSchema } from './project';
import type { Format } from './saved';

const fields = v.object({
  defaultPaper: v.picklist(PAPER_IDS),
  marginIn: marginSchema,
  defaultOverlapIn: overlapSchema,
  regionPaperApplied: v.boolean(),
});

export type Settings = v.InferOutput<typeof fields>;

const initial: Settings = {
  defaultPaper: 'letter',
  marginIn: 0.25,
  defaultOverlapIn: 0.25,
  regionPaperApplied: false,
};

export const settingsFormat: Format<Settings> = {
  key: 'settings',
  initial,
  parse: data =>
    v.is(fields, data)
      ? { value: data, damaged: false }
      : { value: initial, damaged: true },
};
