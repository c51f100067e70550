import * as v from 'valibot';
import type { FileInspection } from '../fees/criminal/fileInspection';
import type { FieldReader } from './fieldReader';
import { createOptionalCountText } from './fieldText';

export const copiesFormSchema = v.object({
  pageCount: v.string(),
  colorPageCount: v.string(),
  hasShippingFee: v.boolean(),
});

export type CopiesForm = v.InferOutput<typeof copiesFormSchema>;

export const INITIAL_COPIES_FORM: CopiesForm = {
  pageCount: '',
  colorPageCount: '',
  hasShippingFee: false,
};

/** `reader` is positioned at the copies input. */
export function readCopies(reader: FieldReader, copies: CopiesForm): Partial<FileInspection> {
  return {
    pageCount: reader.read('count', 'pageCount', copies.pageCount),
    colorPageCount: reader.read('count', 'colorPageCount', copies.colorPageCount),
    hasShippingFee: copies.hasShippingFee,
  };
}

export function createCopiesForm(copies: FileInspection): CopiesForm {
  return {
    pageCount: createOptionalCountText(copies.pageCount),
    colorPageCount: createOptionalCountText(copies.colorPageCount),
    hasShippingFee: copies.hasShippingFee,
  };
}
